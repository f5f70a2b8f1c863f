"""A seeded league of fictional players, written as nflverse files for the real importer."""
