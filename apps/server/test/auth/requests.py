EMAIL = "fan@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
