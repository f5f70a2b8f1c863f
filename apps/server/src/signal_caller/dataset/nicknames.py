"""What fans call players, for player search and Ask. A name not in the dataset has no effect."""

from signal_caller.dataset.names import build_name_key

NICKNAMES_BY_NAME = {
    "A.J. Brown": "AJB",
    "Aaron Rodgers": "A-Rod",
    "Adrian Peterson": "AP",
    "Alvin Kamara": "AK, AK41",
    "Amon-Ra St. Brown": "ARSB, ASB, Sun God, Amon, Saint Brown, Amon-Ra Saint Brown",
    "Anthony Richardson": "AR, AR15, A-Rich",
    "Ben Roethlisberger": "Big Ben",
    "Brian Robinson": "B-Rob",
    "Brian Thomas": "BTJ",
    "CeeDee Lamb": "CD, CD Lamb",
    "Chig Okonkwo": "Chigoziem Okonkwo",
    "Christian McCaffrey": "CMC, Run CMC",
    "Clyde Edwards-Helaire": "CEH",
    "Cordarrelle Patterson": "C-Patt",
    "Daniel Jones": "Danny Dimes",
    "Davante Adams": "Tae, Tae Adams",
    "David Montgomery": "Monty, D-Mont",
    "DeAndre Hopkins": "Nuk, D-Hop",
    "DeMario Douglas": "Pop Douglas",
    "Derrick Henry": "King Henry, Tractorcito",
    "DeVonta Smith": "Slim Reaper, Smitty",
    "Donovan Peoples-Jones": "DPJ",
    "Dorian Thompson-Robinson": "DTR",
    "Ezekiel Elliott": "Zeke, Zeke Elliott",
    "Gus Edwards": "Gus Bus",
    "Jacory Croskey-Merritt": "JCM, Bill Croskey-Merritt",
    "Jameson Williams": "Jamo",
    "Jaxon Smith-Njigba": "JSN",
    "Jayden Daniels": "JD5",
    "Jimmy Garoppolo": "Jimmy G",
    "J.J. McCarthy": "JJ, JJM",
    "Joe Burrow": "Joey B, Joe Cool, Joe Shiesty",
    "Jonathan Taylor": "JT, JTT",
    "Justin Jefferson": "JJ, Jettas, JJettas, J-Jeff",
    "Justin Herbert": "Herbie, Herbo",
    "Kenneth Walker": "K9, KW3, KWIII",
    "Kirk Cousins": "Kirko, Kirko Chainz, Captain Kirk",
    "Lamar Jackson": "LJax",
    "Leonard Fournette": "Lenny, Playoff Lenny",
    "Marquez Valdes-Scantling": "MVS",
    "Marquise Brown": "Hollywood, Hollywood Brown",
    "Marshawn Lynch": "Beast Mode",
    "Marvin Harrison": "MHJ, Marv, Maserati Marv",
    "Matt Ryan": "Matty Ice",
    "Michael Pittman": "MPJ",
    "Nick Westbrook-Ikhine": "NWI",
    "Odell Beckham": "OBJ",
    "Quentin Johnston": "QJ",
    "Rhamondre Stevenson": "Mondre",
    "Rob Gronkowski": "Gronk",
    "Ronald Jones": "RoJo",
    "Russell Wilson": "Russ",
    "Ryan Fitzpatrick": "Fitzmagic",
    "T.J. Hockenson": "Hock",
    "Terry McLaurin": "Scary Terry",
    "Tetairoa McMillan": "Tet, T-Mac, Tet McMillan",
    "Tom Brady": "TB12",
    "Travis Etienne": "ETN",
    "Trevor Lawrence": "T-Law",
    "Tyreek Hill": "Cheetah, Reek",
}

_NICKNAME_KEYS_BY_NAME_KEY = {
    build_name_key(name): tuple(build_name_key(nickname) for nickname in nicknames.split(","))
    for name, nicknames in NICKNAMES_BY_NAME.items()
}


def get_nickname_keys(name: str) -> tuple[str, ...]:
    return _NICKNAME_KEYS_BY_NAME_KEY.get(build_name_key(name), ())
