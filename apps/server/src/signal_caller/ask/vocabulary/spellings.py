"""Spellings that are normalized before any phrase is matched."""

CLAUSE_BREAK = ","

_NUMBER_WORDS = """zero one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen twenty"""
_TENS_WORDS = "thirty forty fifty sixty seventy eighty ninety"

_VARIANTS_BY_SPELLING = {
    CLAUSE_BREAK: ". ? ! ; : ( ) [ ] | — - ...",
    "1st": "first",
    "2nd": "second",
    "3rd": "third",
    "4th": "fourth",
    "and": "&",
    "at": "@",
    "or": "/",
    "<=": "≤",
    ">=": "≥",
    "%": "percent pct percentage",
    "vs": "v versus verses",
    "with": "w w/ alongside beside wth wiht",
    "without": "w/o wo w/out wout sans whitout",
    "half": "1/2 1\N{FRACTION SLASH}2",
    "0.5": ".5",
    "degrees": "° degree deg degs",
    "degrees f": "°f",
    "f": "fahrenheit",
    "domes": "doems",
    "celsius": "°c centigrade",
    "yards": "yard yds yd yrds yardage yars yads yadrs",
    "tds": "td touchdown touchdowns tuddy tuddies tuddys",
    "points": "point pts pt ponits poitns",
    "attempts": "attempt att atts",
    "targets": "tgt tgts",
    "carries": "carrys caries carires",
    "receiving": "recv rcv recving",
    "week": "wk",
    "weeks": "wks",
    "season": "year yr szn campaign",
    "seasons": "years yrs szns campaigns",
    "qb": "quarterback",
    "qbs": "quarterbacks",
    "home": "hoem hme 🏠 🏡",
    "rain": "🌧 ☔ ⛈",
    "snow": "❄ 🌨 ☃ ⛄",
    "cold": "🥶",
    "wind": "💨 🌬",
    "can not": "can't cant cannot",
    "will not": "won't wont",
    "is not": "isnt ain't aint",
    "are not": "arent",
    "was not": "wasnt",
    "were not": "werent",
    "do not": "dont",
    "does not": "doesnt dosent doesent",
    "did not": "didnt",
    "has not": "hasnt",
    "they are": "theyre",
    "i am": "im",
    "i have": "ive",
    "he": "hes",
    "what": "whats",
    "how": "hows",
    "going to": "gonna",
    "want to": "wanna",
}

SPELLINGS = {
    **{word: str(value) for value, word in enumerate(_NUMBER_WORDS.split())},
    **{word: str(value * 10) for value, word in enumerate(_TENS_WORDS.split(), start=3)},
    **{
        variant: spelling
        for spelling, variants in _VARIANTS_BY_SPELLING.items()
        for variant in variants.split()
    },
}

# Applied in order to a word that is not in `SPELLINGS`. A space in the result separates tokens.
WORD_REWRITES = [
    (r"n't$", " not"),
    (r"'ll$", " will"),
    (r"'re$", " are"),
    (r"'(s|d|m|ve)$", ""),
    (r"^'(\d\d)$", r"20\1"),
    (r"'|\.(?!\d)", ""),
    (r"^(-?[\d.]+)(f|c|mph|deg|degrees|yds|yards|pts|ppr|am|pm)$", r"\1 \2"),
    (r"^(weeks?|wks?|sub)(\d+)$", r"\1 \2"),
]

# A word that is one edit from a keyword is read as that keyword. Each is long, and is not one edit
# from an unrelated word that has the same first letter.
TYPO_KEYWORDS = [
    *("against", "attempts", "completions", "degrees", "divisional", "fantasy", "inactive"),
    *("indoors", "injured", "interceptions", "outdoors", "passing", "primetime", "quarterback"),
    *("quarter", "receiving", "receptions", "rushing", "scrimmage", "sidelined", "temperature"),
    *("thursday", "touchdowns", "weather", "without", "absence", "perform", "playoffs", "targets"),
]

# Each group holds forms of one first name.
FIRST_NAME_GROUPS = [
    *("alex alexander", "andy andrew drew", "ben benjamin", "cam cameron", "chris christopher"),
    *("dan danny daniel", "dave david", "derek derrick derick", "gabe gabriel", "greg gregory"),
    *("jake jacob", "jeff jeffery jeffrey", "jim jimmy james", "joe joey joseph", "josh joshua"),
    *("jon john jonathan", "ken kenny kenneth", "matt matthew", "mike michael", "mitch mitchell"),
    *("nick nicholas", "pat patrick", "phil philip phillip", "rob robby robbie robert"),
    *("russ russell", "sam sammy samuel", "tim timothy", "tom tommy thomas", "tony anthony"),
    *("will william", "zach zack zac zachary", "marv marvin", "jaxon jaxson jackson"),
]
