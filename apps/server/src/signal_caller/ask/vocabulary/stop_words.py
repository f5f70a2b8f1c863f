"""Words that never change which Scenario a question asks for.

A word that can carry a condition ("after", "early", "new", "teams") does not belong here: unlisted,
it declines the question instead of being dropped.
"""

from signal_caller.ask.vocabulary.cues import EFFECT_PHRASES

_GRAMMAR = """
    , a about across all also although always am among an and any are as at be because been being
    between both but by can could cuz did do does doing done during each either even ever every for
    from had has have having he here him himself his how i if in into is it its joined joining just
    me might mine must my of on once only or our over re regarding should so some still such that
    the their them then there these they this those though throughout to too u under us was we were
    what when whenever where whether which while why with within would ya yall yet you your
"""

_PERFORMANCE = """
    amount analysis asset average averaged averages averaging avg become becomes breakdown come
    comes command commands compare compared compares comparing comparison conditions contests count
    data deal deals diff differ difference differences different differently differs draw draws drew
    dude dynasty earn earned earns evidence fair fantasy fare fared fares faring ff football format
    gain gained gains game gamelog games gap get gets getting give given gives go goes going got
    gotten guy handle handled handles historical historically history hold holds keep keeps kick
    kicking kicks league leagues log logs look looked looking looks made make makes making manager
    managers matchup matchups mean means meant median nfl number numbers offense option outings
    output owner owners passer past pattern perform performance performances performed performer
    performing performs player posted posts produce produced produces producing production
    productive productivity receive received receives redraft results role roster runner sample saw
    scenario scenarios score scored scorer scores scoring see seeing seen sees situation situations
    split splits spots stat statistically statistics statline stats stay stays take takes team took
    total totals trend trends upside used value went
"""

_CHANGE = """
    additional advantage affected affecting allergic amazing awful bad badly beast benefit benefited
    benefits benefitted best better big bigger bit boom booms boost boosted boosts bother bothers
    breakout bump bust change changed changes changing choke chokes climb climbs comfortable cooked
    crater craters crazy crumble crumbles crush crushes dangerous decline declined declines decrease
    decreased decreases deliver delivers delta depend dependent depends destroy destroys
    differential dip dipped dips disappear disappears discrepancy disparity dominant dominate
    dominated dominates downgrade downtick drop dropoff dropped dud eat eats edge effect effective
    effects elite enjoy enjoys equal equally erupt erupts excel excels explode explodes extent extra
    factor fade fades fall falls feast feasted feasts fell fewer flop flops fold folds fraud garbage
    goat god good great greater grow grows hate hates helped higher horrible huge impacted improve
    improved improvement improves increase increased increases inferior influence influences insane
    issue issues jump jumped jumps kill kills king legendary less lethal likes lot lots loves lower
    machine major many massive matter mattered matters merchant mid monster more most much negative
    negatively nuts own owns plummet plummets poor poorly positive positively prefer prefers problem
    problems pumpkin regress regresses reliable rise rises rose same shine shines shrink shrinks
    similar skyrocket skyrockets slows smaller smash smashes soar soars solid spike spiked spikes
    star stink stinks stronger struggle struggled struggles struggling stud success successful suck
    sucked sucks suffer suffered suffers superior surge surges tanked tanks terrible thrive thrived
    thrives torch torches trash unplayable unstoppable upgrade uptick useless vanish vanishes washed
    weak weaker well woes worse worst
"""

_CONVERSATION = """
    actual actually again allegedly alright analysts analyze analyzing anybody anyone anything
    anyway apparently argument ask asking basically believe bro brother bruh btw buddy case check
    claim claims closer coincidence concern concerned confirm consistently correct curious dad damn
    debate definitely especially everybody everyone exactly examine examining expect experts explain
    explained exploring fact false far feel feels felt fiction find fluke folks fr friend generally
    genuinely gimme guys happen happened happens hear heard hearing heck hell hello hey hi hmm
    honest honestly hype idea idk imo info insists interested kind kinda know knows leaguemate legit
    lemme let lets like literally lmao lol man maybe meaningfully measurably myth narrative need
    needs nervous ngl noise notice noticeably noticed now often ok okay overblown people please pls
    plz podcast possibly pretty probably prove pull question quick quite random read real really
    reason reddit remember revisiting right roughly said say saying says seem seemed seems serious
    seriously settle show showed shown shows signal significant significantly slightly somebody
    someone something sort sorta specifically story stuff supposedly sure swear swears talk talking
    tbh tell telling tells tend tended tends test thank thanks theory thing things think thinks
    thought thoughts thx told true truly trust truth try trying twitter ty typically uh um usually
    verify very wait want wanted way wonder wondered wondering worried worry wrong wtf yeah yes yo
"""

_COMMENTARY = """
    able absolutely adjust adjusts afaik afraid almost alpha angle animal announcers annoying answer
    anymore anyways apologists apparent appear appears appreciate appreciated argue argues arguing
    article assess assume awesome balloon balloons bellcow beneficiary bias bonkers boosting
    broadcast brutal burned burnt calculate cap capable caps care carve carves certainly chart chat
    checking cheers claimed claiming clear clearly collapse collapses commentators commish
    commissioner completely conclude conclusion connection considerably considering conventional
    convinced cooking cope copes correlate correlated correlation cost costs coworker cratered
    critics curse cursed debating debunked debunking decent decide deciding deserved detail details
    dig digging disappoint disappoints discussion display disprove dive dives doomed doubt doubters
    dramatic dramatically drastic drastically dreadful dumb eating elevate elevates eli5 else enough
    entirely evaluate exact exaggerated exist existed exists expand expands falloff famous famously
    fan fans feasting featured fed feed feeds feeling fetch figure figures finding fine finish
    finishes flourish flourishes forget forgot form frankly friends frustrated frustrating function
    fyi gash gashes graph group guess ham hamper hampers handcuff harm harms hater haters helping
    highkey hinder hinders hit hope hoping hugely hunch hurting husband illusion imagine imagining
    imho incredible indicate indicates inflate inflated insight insights insist instead interesting
    investigate investigating jinx joke justified killer killing kindly knock known kryptonite label
    large leaguemates lean leaned leans learn legend legitimately lesson lessons level liability
    life lift lifts link list listening literal lowers lowkey magnet mainly manage manages markedly
    massively mate materially mates meaningful measurable measure media mediocre melt melts meme
    mention mentioned mentions merit metric metrics mind mirage mortal mostly move moves myself
    mythbusting nearly newbie nobody noob nosedive nosedives notable notably nothing noticeable
    notorious notoriously nuclear objectively obvious obviously oc odd omg operate operates opinion
    ordinary outperform outperforms overperform overperforms overrated owned owning panic panicking
    particular particularly perhaps person personally phenomenon playable plot plunge plunges pod
    possible proof proven proves psa pundits purely quality quantify raise raises react reacts
    reading realistically reality recall reduce reduced reduces regularly relationship relevant
    reliably reliant relies rely report reputation research respond responds reveal reveals review
    ridiculous risky roast roasts roommate rostered rostering rough routinely ruin ruins rumor safe
    sag sags scared secret secretly seemingly sense sharp sharply sheet shift shifts shred shreds
    shrivel simple simply sincerely slide slides slip slips small somehow sometimes somewhat sorry
    sound sounds specific spreadsheet startable stash stashed stereotype strictly stuck study stupid
    substantial substantially suddenly suggest suggests summary super support supports supposed
    surely surprising survive survives suspect swing swings table tables tale
    tallies tally testing thinking thread threat thriving tiny tired tldr torched totally
    traditionally translate translates trope trustworthy truther truthers tweet typical ugh
    underperform underperformed underperforms underrated understand usable use uses utilized valid
    valuable variance varies vary verdict version viable video visualize warranted watch watched
    watching weapon weird wife wild wildly wilt wilts wisdom workhorse wreck wrecks yield yields
    yourself
"""

STOP_WORDS = frozenset(f"{_GRAMMAR} {_PERFORMANCE} {_CHANGE} {_CONVERSATION} {_COMMENTARY}".split())

# After an opener, only links are ignored until the condition itself: "when [he gets] 20 carries".
CONDITION_OPENERS = frozenset(
    {"when", "whenever", "while", "where", "with", "during", "under", "if"}
)
_LINKING_WORDS = """
    actually compared comparing conditions draws earns fantasy fed finishes forced game games get
    gets getting given go goes going got handles kicking kicks logs offense pretty really receives
    saw see seeing sees super team very
"""
_WEATHER_LINKS = {"weather is", "weather was", "weather gets", "weather turns"}
CONDITION_LINKS = frozenset(f"{_GRAMMAR} {_LINKING_WORDS}".split()) | _WEATHER_LINKS
# After "in", these state a condition ("in [brutal] games"), unlike "a drop in [production]".
EVALUATIVE_WORDS = frozenset(f"{_CHANGE} {_COMMENTARY}".split())

_WELL = "(?:(?:as|so|that|very|too|nearly as|any) )?(?:well|good|great|effective|productive|bad)"
_POSITION = "(?:qb|rb|wr|te|receiver|(?:running )?back|tight end|kicker)"
_RANKED_POSITION = "(?:qb|rb|wr|te)[1-3]"
_JUDGMENT = "(?:(?:much|way|totally|completely) )?(?:better|worse|different|good|bad)"

# Phrases made of words that would mean something, or be unknown, on their own.
_IDIOMS = [
    *sorted(_WEATHER_LINKS),
    "inside the numbers|(?<=^ )inside|(?:what|truth|numbers|data|story|stats)(?: is)? behind",
    "right away|too many times|long time|any chance|all the time|every time|at times",
    "(?:runs?|rush|rushes|throws?|pass|passes) (?:better|worse|well|wild)",
    "(?:per|a|each|or) (?:game|week|contest|outing|start|g)|weekly|so far|track record",
    "stat lines?|sample size|run the numbers|deep dive|a look at|inside look|hold water",
    "lights out|night and day|hot take|bell cow|home sweet|dome sweet|long story short",
    "(?:or|just|bad|good|dumb|pure) luck|(?:this|that|quick) 1|1st of all|in advance",
    "in general|in terms of|when it comes to|how does|how come|out of curiosity",
    "in (?:particular|reality|detail|my opinion)|side by side|paired(?= with )",
    "(?<=in )weeks(?= (?:with|without|when|where) )",
    *sorted(EFFECT_PHRASES),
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
    "(?:carves?|tears?|lights?|eats?|ramps?|opens?|ends?|winds?|picks) up(?! to \\d)",
    "(?:lights?|tears?) it up|backs? (?:it|that|this) up|what up|up with|pick up the slack",
    "(?:break|breaks|breaking|slow|slows|slowed|shut) down",
    "(?:go|goes|went|going|pop|pops|popped|take|takes|drop|drops|dropped|tails?) off",
    "(?:fall|falls|fell|falling) (?:off(?: a cliff)?|apart)|(?:better|worse) off",
    "turns? into|comes? alive|(?:takes?|took|taking) (?:over|a hit)|mess(?:es)? with",
    "(?:production|scoring|value|output|it|he) (?:really )?drops|(?<=share )drops",
    "started by|catching (?:passes|balls) from",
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
    "part of the offense|offense (?:feeds?|uses?|leans? on)",
    "my (?:fantasy |dynasty )?(?:team|opponent)|league winner|(?:higher or lower|lower or higher)",
]

STOP_PHRASE_PATTERNS = _IDIOMS + _PHRASAL_VERBS + _NEGATIONS + _FANTASY_CONTEXT
