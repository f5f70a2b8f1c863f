export const billingKeys = {
  offer: ["billing", "offer"],
  delivery: ["billing", "delivery"],
} as const;
