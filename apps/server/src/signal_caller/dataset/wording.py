"""Names, weeks and counts as users read them."""

NAME_SUFFIXES = {"Jr", "Sr", "II", "III", "IV", "V"}
PLAYOFF_ROUNDS = ("Wild Card", "Divisional", "Conference final", "Super Bowl")
FIRST_SEASON_WITH_18_WEEKS = 2021


def get_surname(name: str) -> str:
    first_name, *other_words = name.split()
    surname_words = [word for word in other_words if word.rstrip(".") not in NAME_SUFFIXES]
    return " ".join(surname_words).rstrip(",") or first_name


def format_possessive(name: str) -> str:
    name = name.replace("'", "’")
    return f"{name}’" if name.endswith("s") else f"{name}’s"


def format_week(season: int, week: int) -> str:
    """Return "2025 Week 7", or the round for a playoff week: "2025 Wild Card"."""
    first_playoff_week = 19 if season >= FIRST_SEASON_WITH_18_WEEKS else 18
    rounds_by_week = dict(enumerate(PLAYOFF_ROUNDS, start=first_playoff_week))
    return f"{season} {rounds_by_week.get(week, f'Week {week}')}"


def format_game_count(game_count: int) -> str:
    return "1 game" if game_count == 1 else f"{game_count:,} games"


def format_number(value: float, format_spec: str = "g") -> str:
    """Format `value` with a true minus sign."""
    return format(value, format_spec).replace("-", "−")


def lowercase_label(label: str) -> str:
    """Return `label` for use inside a sentence. An initial acronym such as PPR keeps its case."""
    return label if label[:2].isupper() else label[0].lower() + label[1:]


def capitalize_first(text: str) -> str:
    """Unlike `str.capitalize`, this keeps the case of the other letters."""
    return text[:1].upper() + text[1:]
