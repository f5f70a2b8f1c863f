/** The attribution that the dataset's license requires. */
export const DATA_CREDIT = "Data from nflverse (CC BY 4.0), modified. Not affiliated with the NFL.";
