"""Words that relate the players and conditions of a question to each other."""

from signal_caller.ask.meanings import Cue, PositionReference, VocabularyEntry
from signal_caller.ask.vocabulary.quantities import TRAILING_COMPARATOR
from signal_caller.dataset.catalog.stats import ALL_POSITIONS

_LINEUP = "(?:the )?(?:lineup|line up|picture|mix|game|offense|backfield|fold|action)"
_OR = "(?:vs|or|and)"
_NO_ADVERB = "(?! well| badly| poorly| a lot)"
_GAME_DAY = "(?:sunday|monday|thursday|saturday)(?: night)?"

PATTERNS_BY_CUE = {
    Cue.WITHOUT: [
        f"(?:with {_OR}? ?)?(?:without|with out)(?: {_OR} with)?(?: having)?(?: him)?",
        r"minus(?! \d)|no(?! , | $)",
        "(?:absence|loss|suspension|return|presence) of|injur(?:y|ies) to",
        "(?:fills?|filled|filling) in for|in place of",
        "not (?:have|having)|not (?:playing |play )?with",
    ],
    Cue.AVAILABILITY: [
        f"(?:ruled |held |sits |sat |sitting |sit )?out(?: of {_LINEUP})?",
        "out (?:with|due to|because of|for|on) (?:an? )?(?:injury|ir|suspension|concussion)",
        "(?:out|done|lost) for the season",
        f"(?:out|inactive) (?:on |for )?{_GAME_DAY}(?= , )",
        f"in {_OR} out(?: of {_LINEUP})?|on {_OR} off(?: the field)?",
        "inactives?|sidelined|injured|injury|injuries|absent|absences?|suspended|suspension",
        "unavailable|scratched|benched|gone|shelved|dnp|dnps|sits|sat|sitting|rests|resting",
        "(?:miss|misses|missed|missing)(?: time| a game| games| action)?",
        "on (?:the )?(?:ir|injured reserve|pup|shelf|sidelines?|bench)|ir(?: stint)?",
        "(?<=is )hurt(?! by)|(?<=was )hurt(?! by)|(?:gets|got|getting|being|been) hurt",
        "(?:when|while)(?: he)? hurt|holdout|holding out|holds out",
        f"active|healthy|available|present|presence|(?:back )?in {_LINEUP}(?! after| following)",
        "(?:on|off) the field|out there|(?:suits?|suited|suiting) up|dress(?:es|ed)?|in uniform",
        "returns?|returned|returning|(?:is|was|comes|came|coming|being) back",
        "(?<=is )in(?= , | $| vs )|(?<=not )(?:there|around)|(?<=not )in(?= , | $)",
        "(?:shares?|shared|sharing) (?:the|a) (?:field|backfield)(?! with)",
    ],
    Cue.ACTIVITY: [
        "play|plays|played|playing|hurt|(?:go|goes|went|going|gone) down|(?<=not )go|back|together",
        "affects?|(?:impacts?|helps?)(?! from)|effect on|(?:eats?|cuts?) into|steals?|vultures?",
        r"(?:takes?|taking)(?=(?: \w+){1,3} from )",
    ],
    Cue.QUARTERBACK: [
        "(?:under|behind) cent(?:er|re)|at the helm|running the offense|calling the shots",
        "(?:at|as|is|was|plays|playing|played) (?:the |his |their )?(?:starting )?qb",
        "(?:as|is|was) (?:the|his|their) starter",
        f"(?:starts|started|starting){_NO_ADVERB}",
        "(?<=not )(?:start|(?:the|his) (?:starting qb|qb|starter))",
        "quarterbacking|qbing|slinging it",
        "(?:throwing|throws|passing) (?:him the ball|(?:the ball |it )?to him|him passes)",
        f"throwing(?: the ball| it)?{_NO_ADVERB}",
    ],
    Cue.NOT: [
        "not(?! , | $)|non|excluding|exclude|except(?: for)?|besides|outside of|ignoring",
        "other than|(?:apart|aside) from|not (?:counting|including)",
        "(?:all|(?:any|every)(?:where|thing)|(?:all|any|every) (?:games?|days?)) but",
    ],
    Cue.AGAINST: [
        "(?:up )?against|facing|faces?|faced|(?:takes?|taking) on",
        "(?:matchups?|meetings?|matched up|head to head) with|feasts? on|runs? all over",
    ],
    Cue.VERSUS: [
        "vs|than|(?:compared?|compares|relative|as opposed|in comparison) (?:to|with)",
        "rather than|instead of",
    ],
    Cue.REMAINDER: [
        "(?:(?:all|any|every) )?others?(?: (?:qbs?|teams?|opponents?|days?|downs|quarters|weeks))?",
        "(?:everyone|everybody|anyone|anybody|everywhere|anywhere|everything) else",
        "the rest(?: of the (?:league|week|game|time|nfl))?|elsewhere|otherwise",
        "usual|normal|normally|baseline|overall|(?:regular|reg) season|regular",
        "with him|with(?= , | $)|(?<=vs )in(?= , | $)|(?:against|vs) them",
        "(?:(?<=vs )|(?<=than )|(?<=when )|(?<=is )|(?<=he )|(?<=it )|(?<=does ))not(?= , | $)",
    ],
    Cue.TRAILING_COMPARATOR: [TRAILING_COMPARATOR],
    Cue.DIRECTION: ["up|down"],
    Cue.UPCOMING_GAME: [
        f"(?:this|next|this coming) (?:week|weekend|{_GAME_DAY})",
        "(?<!vs )(?<!or )(?<!than )(?<!and )(?<!not )sunday(?= , | $)",
        "tonight|tomorrow|today|upcoming|next game|coming up|ahead of",
    ],
}

CUE_ENTRIES: list[VocabularyEntry] = [
    *PATTERNS_BY_CUE.items(),
    (PositionReference(("QB",)), ["qb"]),
    (PositionReference(("RB",)), ["rb|running back|runningback|halfback"]),
    (PositionReference(("WR",)), ["wr|(?:wide )?receiver|wideout"]),
    (PositionReference(("TE",)), ["te|tight end"]),
    (PositionReference(("K",)), ["kicker"]),
    (PositionReference(ALL_POSITIONS), ["teammate"]),
]

# A remainder that names its kind is the other side of one of these fields only.
FIELD_IDS_BY_REMAINDER_PATTERN = {
    "qb": ("quarterback",),
    "day": ("dayOfWeek",),
    "team|opponent|league|nfl": ("opponent", "divisionGame", "team"),
    "(?:one|body) else": ("opponent", "divisionGame", "team", "quarterback"),
}

# Stop words that the parser still reads, in front of a name or a condition.
CONJUNCTIONS = frozenset({"when", "whenever", "while", "if", "where", "once", "games"})
INTRODUCERS = CONJUNCTIONS | {"with", "in", "on", "during"}
DETERMINERS = frozenset({"a", "an", "the", "his", "their", "my", "both", "just", "only"})
OWN_TEAM_PREPOSITIONS = frozenset({"with", "as", "for", "on", "was", "joining", "joined"})
OPPONENT_VERBS = frozenset(
    {"own", "owns", "owned", "destroy", "destroys", "torch", "torches", "dominate", "dominates"}
    | {"kill", "kills", "shred", "shreds", "crush", "crushes", "sees"}
)
LOCATION_VERBS = frozenset({"hosting", "hosts", "visiting", "visits"})
EFFECT_PHRASES = frozenset(
    {"impact of", "effect of", "affected by", "impacted by", "helped by", "hurt by"}
)
TRANSFER_VERBS = frozenset({"take", "takes", "taking", "steal", "steals", "vulture", "vultures"})
# After these, a bare number is not a minimum: "with [only] 10 carries".
QUANTITY_MODIFIERS = frozenset({"only", "just", "about"})
PLAY_TYPES = frozenset({"runs", "passes", "throws"})
IN_GAME_ABSENCES = frozenset({"off the field", "on the bench", "on the sideline"})
RANGE_PREPOSITIONS = frozenset({"from", "by", "into", "between"})
COPULAS = frozenset({"is", "are", "was", "were"})
PLURAL_PRONOUNS = frozenset({"they", "their"})
SCHEDULE_OPENERS = frozenset({"is", "does", "did", "when does", "when is", "where is"})
TEAM_SUBJECTS = frozenset({"team", "offense", "they"})
VENUE_PREPOSITIONS = frozenset({"in", "at"})
# A team before one of these is not a venue: "in Buffalo [wins]".
TEAM_NOUNS = frozenset(
    {"win", "wins", "victories", "loss", "losses", "games", "home", "road", "away"}
)
QUARTERBACK_PREPOSITIONS = frozenset(
    {"under", "catching passes from", "catching balls from", "started by"}
)
# After a teammate, these make his performance the condition: "when Hurts plays [well]".
PERFORMANCE_WORDS = frozenset(
    {"well", "good", "great", "bad", "badly", "poorly", "terrible", "like", "more", "less", "a"}
    | {"struggling", "dominating", "scoring", "thriving", "feasting", "cooking", "eating"}
    | {"getting", "seeing", "having", "doing", "featured", "producing", "performing"}
    | {"big", "awful", "horrible", "shut", "slowed", "going"}
)
COMPARISON_WORDS = frozenset({"compare", "comparing", "like", "as"})
# The only words that may separate a negation or a verb from its condition: "not [in a] dome".
FUNCTION_WORDS = DETERMINERS | {"at", "in", "on", "for", "games", "when", "it", "he", "is", "any"}
# Words that make a question that mentions an upcoming game a question about past games.
HISTORY_WORDS = frozenset(
    {"historically", "history", "usually", "typically", "generally", "tend", "tends", "past"}
    | {"done", "fared", "performed", "been", "did", "splits", "averaged", "how does"}
)
# Directly before a name, these mean "without": "when missing Higgins".
ABSENCE_PHRASES = frozenset(
    {"miss", "misses", "missing", "lose", "loses", "losing", "lost", "on or off"}
)

# Names that are also ordinary words, and the words that show the ordinary use.
WORD_LIKE_NAMES = frozenset(
    {"hurts", "chase", "love", "cook", "cooks", "likely", "tank", "luck", "hunt", "worthy", "lock"}
    | {"strong"}
)
SUBJECT_PRONOUNS = frozenset({"i", "we", "he", "it", "they", "that", "this", "him", "would"})
OBJECT_PRONOUNS = frozenset({"him", "his", "my"})
VERB_MODIFIERS = frozenset(
    {"is", "really", "just", "actually", "more", "less", "most", "still", "always", "only", "a"}
    | {"so"}
)
