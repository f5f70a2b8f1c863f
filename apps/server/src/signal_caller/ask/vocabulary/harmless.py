"""Words that never change which Scenario a question asks for.

A word that can carry a condition ("after", "early", "new", "teams") does not belong here: unlisted,
it declines the question instead of being dropped.
"""

_GRAMMAR = """
    , a an the this that these those it its he him his himself they them their i me my mine we us
    our you your u ya yall is are was were be been being am do does did done doing has have had
    having can could would should might must of in on at to for from by with as about into over
    under across during throughout between among within and or but so if when whenever while where
    whether once then there here how what why which also too either both each every all any some
    such only just even still yet ever always though although because cuz regarding re
    joining joined
"""

_PERFORMANCE = """
    score scores scored scoring perform performs performed performing performance performances
    performer produce produces produced producing production productive productivity output stats
    stat statistics statistically statline numbers results fantasy ff football nfl game games
    gamelog log logs contests outings matchup matchups situations situation spots conditions
    scenario scenarios average averages averaged averaging avg mean means meant median total totals
    count amount number value upside split splits breakdown comparison compare compared compares
    comparing difference differences differ differs different differently diff gap trend trends
    pattern history historical historically past data sample analysis evidence fare fares fared
    faring fair get gets got gotten getting see sees saw seen seeing receive receives received earn
    earns earned draw draws drew command commands gain gains gained posts posted make makes
    made making take takes took give gives given go goes went going come comes become becomes look
    looks looked looking handle handles handled deal deals hold holds stay stays keep keeps kick
    kicks kicking team offense player guy dude runner passer scorer option asset role used league
    leagues format dynasty redraft roster owner owners manager managers
"""

_CHANGE = """
    more less fewer most much many lot lots bit better worse best worst well good bad badly great
    poorly poor higher lower bigger smaller big huge massive major same similar equal equally
    change changes changed changing increase increases increased decrease decreases decreased
    improve improves improved improvement decline declines declined rise rises rose fall falls fell
    drop dropped dropoff dip dips dipped jump jumps jumped spike spikes spiked boost boosts boosted
    bump uptick downtick surge surges soar soars climb climbs grow grows shrink shrinks plummet
    plummets crater craters tanks tanked skyrocket skyrockets suffer suffers suffered struggle
    struggles struggled struggling benefit benefits benefited benefitted thrive thrives thrived
    excel excels shine shines dominate dominates dominated dominant feast feasts feasted eat eats
    explode explodes erupt erupts smash smashes crush crushes torch torches destroy destroys kill
    kills own owns choke chokes fade fades disappear disappears vanish vanishes flop flops fold
    folds crumble crumbles suck sucks sucked stink stinks regress regresses matter matters mattered
    affected affecting impacted effect effects effective helped influence influences depend depends
    dependent factor edge advantage upgrade downgrade elite stud monster beast machine star god king
    merchant bust dud trash garbage awful terrible horrible mid cooked washed unplayable useless
    unstoppable amazing insane crazy nuts solid stronger weaker successful success woes problem
    problems issue issues loves likes hate hates prefer prefers boom booms breakout slower faster
    deliver delivers bother bothers slows reliable dangerous lethal legendary pumpkin
"""

_CONVERSATION = """
    really actually truly honestly seriously literally basically genuinely definitely usually
    typically generally consistently noticeably significantly meaningfully measurably slightly
    pretty very quite way far kinda sorta kind sort exactly specifically especially roughly often
    supposedly apparently allegedly maybe probably possibly tend tends tended seem seems seemed feel
    feels felt like think thinks thought believe swear swears say says said saying claim claims
    insists hear heard hearing read told tell tells telling show shows showed shown know knows
    wonder wondering wondered curious want wanted need needs trying try check test analyze examine
    explain find pull let lets ask asking question talk talking noticed notice remember settle
    debate argument prove confirm verify worried worry concerned concern nervous trust expect happen
    happens happened real true truth false fact fiction myth narrative theory hype overblown legit
    noise signal fluke random coincidence significant thing things anything something stuff story
    case idea thoughts reason sure right wrong correct quick please pls plz thanks thank thx ty hey
    hi hello yo ok okay alright yes yeah lol lmao tbh imo idk btw fr ngl bro bruh man guys folks
    people everyone everybody anyone anybody someone somebody buddy friend leaguemate brother dad
    reddit twitter podcast experts analysts hmm um uh wait now again anyway hell heck damn wtf info
    interested examining analyzing exploring revisiting explained closer actual honest serious
"""

_COMMENTARY = """
    absolutely totally completely entirely clearly obviously simply mostly mainly purely strictly
    dramatically drastically substantially materially markedly notably considerably massively hugely
    wildly sharply reliably regularly routinely traditionally notoriously famously secretly somehow
    somewhat suddenly legitimately realistically objectively lowkey highkey super nearly
    almost enough else nothing anymore sometimes instead overrated underrated exaggerated
    noticeable notable meaningful measurable dramatic drastic substantial large small tiny sharp
    typical serious weird strange odd wild interesting surprising obvious clear possible able
    capable known famous notorious supposed reputation label knock rumor legend wisdom conventional
    stereotype meme joke trope curse cursed jinx kryptonite phenomenon mirage illusion variance bias
    correlation correlate correlated relationship link connection proof merit support supports
    justified deserved valid warranted sense answer verdict opinion insight insights details detail
    summary report review study research investigate investigating evaluate assess measure quantify
    calculate figure figures dig digging testing checking seeing finding fetch list display chart
    graph reading watching watch watched listening article thread video pod tweet mentioned
    argue argues arguing insist claimed claiming convinced assume guess suspect doubt hunch
    feeling thinking hoping hope understand learn mind care appreciate appreciated sorry cheers
    kindly dumb stupid noob newbie fan fans friends coworker wife husband roommate
    leaguemates mate mates commissioner commish chat group nobody life tale secret reality
    debunking debunked mythbusting deciding debating decide considering panic panicking afraid
    scared doomed rely relies reliant lean leans leaned feed feeds fed featured utilized use uses
    cope copes respond responds react reacts adjust adjusts manage manages survive survives operate
    operates function translate translates vary varies shift shifts swing swings move moves slip
    slips slide slides sag sags dive dives nosedive nosedives collapse collapses cratered plunge
    plunges balloon balloons inflate inflated expand expands elevate elevates lift lifts raise
    raises lowers reduce reduces reduced cap caps hinder hinders hamper hampers harm harms cost
    costs ruin ruins wreck wrecks hurting helping boosting killing killer torched roast roasts shred
    shreds carve carves gash gashes owned owning eating feasting cooking thriving flourish
    flourishes wilt wilts melt melts shrivel disappoint disappoints underperform underperforms
    underperformed outperform outperforms overperform overperforms beneficiary falloff hit
    startable playable viable usable relevant valuable trustworthy safe risky fine decent mediocre
    ordinary mortal awesome incredible ridiculous brutal rough dreadful nuclear bonkers ham alpha
    workhorse bellcow handcuff magnet liability weapon threat animal person version form level
    quality yield yields tally tallies finish finishes
"""

HARMLESS_WORDS = frozenset(
    f"{_GRAMMAR} {_PERFORMANCE} {_CHANGE} {_CONVERSATION} {_COMMENTARY}".split()
)

# After an opener, only links are harmless until the condition itself: "when [he gets] 20 carries".
CONDITION_OPENERS = frozenset(
    {"when", "whenever", "while", "where", "with", "during", "under", "if"}
)
_LINKING_WORDS = """
    get gets got getting see sees saw seeing receives earns draws given go goes going team offense
    game games really very super pretty actually kicking kicks conditions fantasy compared comparing
"""
CONDITION_LINKS = frozenset(f"{_GRAMMAR} {_LINKING_WORDS}".split())

_WELL = "(?:(?:as|so|that|very|too|nearly as|any) )?(?:well|good|great|effective|productive|bad)"
_POSITION = "(?:qb|rb|wr|te|receiver|(?:running )?back|tight end|kicker)"
_RANKED_POSITION = "(?:qb|rb|wr|te)[1-3]"
_JUDGMENT = "(?:(?:much|way|totally|completely) )?(?:better|worse|different|good|bad)"

# Phrases made of words that would mean something, or be unknown, on their own.
_IDIOMS = [
    "(?:per|a|each|or) (?:game|week|contest|outing|start|g)|weekly|so far|track record",
    "stat lines?|sample size|run the numbers|deep dive|a look at|inside look|hold water",
    "lights out|night and day|hot take|bell cow|home sweet|dome sweet|long story short",
    "(?:or|just|bad|good|dumb|pure) luck|(?:this|that|quick) 1|1st of all|in advance",
    "in general|in terms of|when it comes to|how does|how come|out of curiosity",
    "(?:is|are) (?:it|that|this) accurate|(?:does|can|did) he post",
    "(?:friend|buddy|guy|someone|anyone|player|receiver|qb) who",
    "(?:wonder|wondering|know|see|seeing|curious|check|test|ask|asking|idea|confirm|me) if",
    "if (?:so|any|anything|at all|possible|you can|you could)",
    "if (?:that|it|this) (?:is )?(?:true|real)",
]

_PHRASAL_VERBS = [
    "(?:find|figure|figuring|check|work) out(?: if)?|help me(?: out)?",
    "(?:ball|balls|balled|balling|break|breaks|broke|stand|stands|turns?|shows?|pans?) out",
    "(?:go|goes|went|going|gone|step|steps|stepped|show|shows|showed|blow|blows|blew) up",
    "(?:put|puts|putting|hold|holds|held|rack|racks|stack|stacks|look|pull|ticks?|dry|dries) up",
    "(?:carves?|tears?|lights?|eats?|ramps?|opens?|ends?|picks) up",
    "(?:lights?|tears?) it up|backs? (?:it|that|this) up|what up|up with|pick up the slack",
    "(?:break|breaks|breaking|slow|slows|slowed|shut) down",
    "(?:go|goes|went|going|pop|pops|popped|take|takes|drop|drops|dropped|tails?) off",
    "(?:fall|falls|fell|falling) (?:off(?: a cliff)?|apart)|(?:better|worse) off",
    "turns? into|comes? alive|(?:takes?|took|taking) (?:over|a hit)|mess(?:es)? with",
    "(?:production|scoring|value|output|it|he) (?:really )?drops|(?<=share )drops",
    "(?:hurt|helped) by|catching (?:passes|balls) from",
    "(?:shares?|shared|sharing|splitting) (?:the|a) (?:field|backfield)(?= with )",
    "since(?= (?:he )?(?:joining|joined) )",
]

# A negation of the performance or of the asker's knowledge, not of a condition.
_NEGATIONS = [
    "or (?:not|no|nah)(?= , | $)|not sure(?: if)?|no idea(?: if)?",
    "no (?:good|joke|cap|problem|difference|matter)|not (?:like|love|the same)",
    f"not (?:(?:seem to )?(?:play|do|perform|look|playing|doing) )?{_WELL}",
    "can not play(?= (?:in|on|at|outside|outdoors|when|without) )",
    "(?:do|can) not (?:know|tell|remember|trust|think|believe|decide)(?: if)?",
    "(?:does|did|can) not (?:score|produce|perform|handle|show up)(?! a )(?<!he does not score)",
    "(?<=^ )(?:is|does|did|was) not|(?:is|does) not (?:he|it)|why (?:is|does|can) not",
]

_FANTASY_CONTEXT = [
    f"a {_JUDGMENT} (?:fantasy )?(?:{_POSITION}|play)|the same {_POSITION}",
    rf"(?:my|an?) {_RANKED_POSITION}|my flex|\d\d? (?:team|man)(?! points)",
    "(?:trading|traded) for|drafted|picked up|acquired",
]

HARMLESS_PATTERNS = _IDIOMS + _PHRASAL_VERBS + _NEGATIONS + _FANTASY_CONTEXT
