"""Topics that Ask recognizes only to decline them with a specific reason."""

from signal_caller.ask.declines import ADVICE, HOW_TO_ASK, PREDICTION, Decline

_AFTER = "(?:after|following|off|off of)(?: a| an)?"
_QUALITY = (
    "(?:good|bad|great|best|worst|top|bottom|elite|tough|weak|strong|easy|soft|better|worse|"
    "terrible|poor|winning|losing|playoff)"
)


def _build_missing_data_decline(reason: str) -> Decline:
    return Decline("We don’t have that data", reason)


# Where a question touches several topics, the earliest entry gives the reason.
PATTERNS_BY_DECLINE = {
    Decline("We don’t cover betting", "Betting odds are not in the dataset."): [
        "favou?red|favou?rites?(?! player)|underdogs?|(?:as an?|home|road|as) dogs?|odds|spreads?",
        "bets?|betting|wagers?|parlays?|props?|money ?line|sportsbooks?|ats|gambling|o or u",
        r"over (?:or )?under|the (?:over|under)|covers?(?! \d)|covered|anytime (?:tds|scorer)",
        r"(?:over|under) \d+\.5|[ou]\d+\.5",
        "(?:vegas|implied|game|high|low) (?:team )?(?:totals?|lines?)|draftkings|fanduel",
    ],
    Decline("NFL only", "That looks like another sport. We only have NFL games."): [
        "nba|mlb|nhl|wnba|mls|ncaa|cfb|college|basketball|baseball|hockey|soccer|tennis|golf|ufc",
        "rebounds?|assists|dunks?|3 pointers|threes|home runs?|homers|strikeouts?|innings?",
        "goals|batting|pitching|premier league|world cup|back to backs",
        "lebron(?: james)?|(?:steph |stephen )?curry|jokic|giannis|luka|doncic|embiid|wemby",
        "ohtani|aaron judge|messi|ronaldo|haaland|mcdavid|ovechkin|caitlin clark|durant",
        "lakers|celtics|warriors|knicks|yankees|dodgers|mets|red sox|(?:with|against|for) the heat",
    ],
    PREDICTION: [
        "will|going to|predict|predicted|predictions?|project|projected|projections?|forecast",
        "who (?:wins|win|is winning|takes)|outlook|next season|rest of (?:the )?season|ros",
        "(?:going|moving) forward|chances? (?:of|that|he)|bounce back|due for",
    ],
    ADVICE: [
        "(?:should|do|can|would|shall) (?:i|we|you) (?:still )?(?:start|sit|bench|play|flex|drop)",
        "(?:should|do|can|would) (?:i|we|you) (?:add|keep|cut|pick|take|get|use|grab|target|hold)",
        "start (?:or )?sit|sit or start|start|bench|must start|worth (?:starting|a start)",
        "trade for|trade away|trade|waivers?|pick up|pickup|draft|adp|sell high|buy low|stream",
    ],
    Decline("One player at a time", f"We don’t rank or group players. {HOW_TO_ASK}"): [
        "who|which (?:players?|qbs?|rbs?|wrs?|tes?|teams?|kickers?|receivers?)",
        "rank|ranks|rankings?|leaders?|sleepers?|players|rookies",
        "(?:leading|leads?) the (?:league|nfl|team)",
        "qbs|rbs|wrs|tes|kickers|(?:wide )?receivers|running backs|tight ends",
    ],
    _build_missing_data_decline("Coverage and defensive schemes are not in the dataset."): [
        r"(?:man|zone|press|double|single|shadow) coverage|coverages?|zone|cover \d|man to man",
        "(?<=vs )man|(?<=against )man|blitz|blitzed|blitzes|blitzing|pressured?|clean pocket",
        "(?:stacked|loaded|light) box(?:es)?|the box|shadowed|double teamed|[12] high|single high",
        "corners?|cornerbacks?|safeties|linebackers?|nickel|pass rush",
    ],
    _build_missing_data_decline("Opponent strength is not in the dataset. Name a team instead."): [
        rf"{_QUALITY}(?: \d+)?(?: (?:run|rush|pass|passing|rushing))? (?:defenses?|ds?)",
        f"{_QUALITY} (?:teams?|opponents?|matchups?|competition|secondar(?:y|ies)|records?)",
        "defenses?|secondary|secondaries|strength of schedule",
        "teams (?:over|above|under|below) [0-9.]+",
    ],
    _build_missing_data_decline("Field position is not in the dataset."): [
        r"red ?zone|rz|goal ?line|(?:and|to) goal|goal to go|inside the \d+|end ?zone|midfield",
    ],
    _build_missing_data_decline("Formations, routes and play calls are not in the dataset."): [
        "slot|out wide|(?:lined|lines|lining) up|shotgun|play action|no huddle|hurry up|motion",
        "routes?(?: run)?|screens?|deep(?: balls?| passes| targets| shots)?|personnel|rpos?",
        "(?:outside|inside|between) the (?:numbers|tackles|pocket)|scrambles?|designed runs",
        "(?:outside|inside) (?:runs|zone|carries)|(?:runs|running) (?:outside|inside)",
    ],
    _build_missing_data_decline("The game clock is not in the dataset. Try a quarter or a half."): [
        r"garbage time|crunch time|clutch|(?:(?:last|final) )?\d+ minutes?(?: drills?| warning)?",
        "(?:late|early) in (?:the |a )?games?|(?:opening|1st|final|last) drives?",
        "(?:during|most of|heat of) the game|mid ?game",
        "going into(?= (?:the )?(?:2nd|3rd|4th|halftime|overtime) )",
    ],
    _build_missing_data_decline(
        "Final scores are not in the dataset. Try wins, losses or “when trailing by 10 or more”."
    ): [
        "blowouts?|blow outs?|blown out|shootouts?|(?:high|low) scoring|1 (?:score|possession)",
        r"\d+(?: \+)? points (?:games?|wins?|loss|losses)",
        "(?:close|tight|competitive) (?:games?|wins?|loss|losses)",
        "(?:big|huge|bad|massive|easy) (?:wins?|loss|losses|leads?|deficits?)",
        "(?:wins?|won|loses?|lost|losses) (?:by|big)",
        "(?:up|down|trailing|leading|winning|losing|ahead|behind) (?:big|badly|by a lot)",
    ],
    _build_missing_data_decline("We split by week, not by {words}. Try “from week 13 on”."): [
        "september|october|november|december|january|february|sept|oct|nov|dec|jan|months?",
        "thanksgiving|christmas|halloween|black friday|holidays?",
        "winter|summer|spring|autumn|in (?:the )?fall",
        "(?:late|early|later|earlier|mid)(?: in)?(?: the)? seasons?|down the stretch",
        "(?:start|end|beginning) of (?:the )?seasons?",
        r"\w+ (?:half|quarter) of (?:his )?career|\w+ quarter of (?:the )?\d{4}",
    ],
    _build_missing_data_decline("We pick games by season or week, not by {words}."): [
        r"(?:last|past|previous|1st|recent|final)(?: \d+| few| couple(?: of)?)? (?:games?|starts)",
        r"(?:last|past|previous|recent|final)(?: \d+| few| couple(?: of)?)? weeks?",
        "last (?:night|sunday|monday|thursday)(?: night)?|yesterday|lately|recently",
        r"(?:by|as of|going into) \d{4}|every other game",
        r"since week \d+(?: of| in)? (?:\d{4}|last season)",
        r"his (?:last|final)(?: \d)? seasons? (?:with|as)",
    ],
    _build_missing_data_decline("Kickoff times are not in the dataset, apart from prime time."): [
        r"\d+ (?:am|pm|oclock)|noon|mornings?|national tv|nationally televised|island games?",
        "(?:early|late)(?: sunday| afternoon)? (?:games?|windows?|slates?|kickoffs?|starts)",
    ],
    _build_missing_data_decline(
        "Rest and travel are not in the dataset. Try Thursdays, or after a bye."
    ): [
        "(?:short|long|extra|full) (?:weeks?|rest)|days (?:of )?rest|mini bye|time zones?",
        "(?:before|pre|into) (?:a |the |his |their )?bye|(?:west|east) coast|altitude",
    ],
    _build_missing_data_decline("We can’t single out international games."): [
        "in (?:london|germany|mexico|brazil|europe)|london games|international|overseas|abroad",
    ],
    _build_missing_data_decline("We can’t split by what happened in the game before."): [
        f"{_AFTER}(?: team| big| bad| good| huge)? (?:wins?|loss|losses|games?|weeks?)",
        "streaks?|slumps?|he (?:is |gets )?(?:hot|cold)|hot hand",
        "(?:go|goes|went|gone) (?:ice )?cold|(?<!it )(?<!weather )(?:gets?|stays?) hot",
    ],
    _build_missing_data_decline("Injury reports are not in the dataset, only who played."): [
        "questionable|doubtful|limited|banged up|hobbled|injury report",
        "hamstring|ankle|knee|acl|achilles|concussions?|surgery",
        "(?:after|since|before|from|off|post|pre|through) (?:an |the |his )?injury",
        "(?:plays|played) (?:hurt|injured)|sick|not play much",
        "playing (?:hurt|injured)(?= (?:,|at|on|in|vs|against|with|without) | $)",
    ],
    _build_missing_data_decline("Coaches, contracts and linemen are not in the dataset."): [
        "coach|coaches|coaching|coordinators?|oc|play ?caller|contract(?: season)?",
        "(?:offensive|o) line|oline|linem[ae]n|(?:left|right) tackle|uniforms?|jerseys?|referees?",
    ],
    _build_missing_data_decline("Depth charts are not in the dataset. Try “without” a teammate."): [
        "(?:the |a )?(?:lead|leading|starting|top) (?:back|role|rb|wr|receiver|rusher)",
        "starters?|depth chart|committee|as (?:an?|the) (?:alpha|workhorse|bellcow|handcuff)",
    ],
    Decline("Say who you mean", "Use a name in place of {words}."): [
        "(?:backup|back up|rookie|new|old|another|2nd string) (?:qbs?|rb|wr)|backups?",
        "(?:former|old|new|previous|ex) teams?|revenge games?|(?<!division )rivals?|rivalry",
    ],
    Decline(
        "Which team do you mean?", "Name a team in place of the trade, as in “with the Jets”."
    ): [
        "(?:before|after|since|pre|post) (?:the |his )?trade",
    ],
    Decline("Which weather do you mean?", "Try cold, heat, wind, or rain and snow."): [
        "(?:bad|good|poor|nice|inclement|nasty|ugly|rough|harsh|fair|clear) (?:weather|conditions)",
        "weather|the elements|sunny|cloudy|fog|foggy|humid|humidity|storms?|wind ?chill",
    ],
    _build_missing_data_decline("Our weather data doesn’t tell rain from snow."): [
        "rain (?:but )?not snow|snow (?:but )?not rain",
    ],
    Decline("We don’t look up single games", HOW_TO_ASK): [
        r"(?:best|worst|biggest) game|(?:most|fewest)(?=(?: \w+){1,2} in a game )",
        r"how did(?=(?: \w+){1,3} do (?:on )?(?:sun|mon|thurs|satur)day(?: night)?(?: ,)* $)",
    ],
    Decline("Use Fahrenheit", "Our temperatures are in °F. Try “under 40 degrees”."): [
        "celsius|(?<=degrees )c",
    ],
    Decline(
        "We don’t have that stat", "We don’t track {words}. Try points, yards or touchdowns."
    ): [
        "(?:yards|points|targets|tds) (?:per|a|an|or) (?:carry|attempts|catch|reception|target)",
        "per (?:carry|rush|attempts|catch|reception|target|touch|route|snap|play|dropback|drive)",
        "ypc|ypa|ypr|ypt|yprr|yac|adot|epa|cpoe|dvoa|qbr|(?:passer |qb )?rating|pff",
        "(?:completions?|comp|cmp|catch|success|drop|win|winning|tds|int|fg|field goal) (?:%|rate)",
        "yards after (?:the )?(?:catch|contact)|(?:broken|missed) (?:tackles|kicks|field goals)",
        "sacks?|sacked|tackles|turnovers?|dropbacks|incompletions|punts?|penalties|drops",
        "(?<!on )1st downs|for a 1st down",
        "(?:kick |punt )?return (?:yards|tds)|all purpose yards|pick 6",
        "accuracy|accurate|efficiency|efficient|longest|(?:big|explosive) plays|conversions?",
        "(?<!track )record|how often|how many (?:games|times|wins)|ceiling|floor|consistency",
        r"(?:how many|number of) (?:(?:\w+ ){0,2}games|losses|plays)|win loss(?! splits?)",
        "(?:boom|bust) (?:games|rate)|(?<!just )(?<!or )variance|consistent|faster|slower",
        "gets? hit|(?:gets? )?(?:hurt|injured) more|(?:drop|slip|trail) more|as a runner",
    ],
    _build_missing_data_decline("We can’t tell which games count as {words}."): [
        "(?:big|huge|important|meaningful|must win|best|worst|tough|easy) (?:games|spots|moments)",
        "in (?:a |his )?(?:good|bad|big|great) games?|super ?bowls?|wild ?card|pre ?season",
        f"(?:in|on|for) (?:an? )?(?:{_QUALITY}|bigger) (?:offenses?|situations?|spots?|role|form)",
        "divisional round|championship(?: games?)?|when it (?:matters|counts)",
        "at his (?:best|worst)(?= , | $)",
    ],
}
