"""Answers a question with a valid spec, a choice between players or a reason."""

from signal_caller.ask import declines
from signal_caller.ask.declines import DeclinedError
from signal_caller.ask.lookup import Lookup
from signal_caller.ask.parser.pipeline import extract_terms, parse_terms
from signal_caller.ask.parser.terms import Term
from signal_caller.ask.schemas import AskRequest, ParseReply
from signal_caller.ask.suggestions import suggest_questions
from signal_caller.errors import InvalidParameterError
from signal_caller.scenario.question import ScenarioQuestion, resolve_question
from signal_caller.scenario.schemas import ScenarioSpec


def answer_question(request: AskRequest, lookup: Lookup) -> ParseReply:
    terms: list[Term] = []
    try:
        terms = extract_terms(request.question, lookup)
        question = _validate_spec(parse_terms(terms, request.player_ids, lookup), lookup)
    except DeclinedError as error:
        return ParseReply(
            supported=False,
            title=error.title,
            reason=error.reason,
            candidates=error.candidates,
            suggestions=[]
            if error.candidates
            else suggest_questions(terms, request.player_ids, lookup),
        )
    return ParseReply(
        supported=True, spec=question.spec, player=question.player, teammate=question.sides.teammate
    )


def _validate_spec(spec: ScenarioSpec, lookup: Lookup) -> ScenarioQuestion:
    """Validate as Elite for every user: the builder shows a Free user's Elite filter as locked."""
    try:
        return resolve_question(spec, "elite", lookup.snapshot)
    except InvalidParameterError as error:
        raise DeclinedError(declines.INVALID_SCENARIO) from error
