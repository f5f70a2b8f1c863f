from fastapi import APIRouter, Depends

from signal_caller.ask.examples import load_examples
from signal_caller.ask.lookup import get_lookup
from signal_caller.ask.schemas import AskRequest, ExampleQuestion, ParseReply
from signal_caller.ask.service import answer_question
from signal_caller.auth.dependencies import get_current_user
from signal_caller.dependencies import SessionFactory

router = APIRouter(prefix="/ask", tags=["ask"], dependencies=[Depends(get_current_user)])


@router.post("")
def ask_question(request: AskRequest, session_factory: SessionFactory) -> ParseReply:
    """Turn a question into a Scenario spec, or decline it. Consumes no run."""
    return answer_question(request, get_lookup(session_factory))


@router.get("/examples")
def list_example_questions(session_factory: SessionFactory) -> list[ExampleQuestion]:
    """List questions that parse, and that have enough games on both sides for a verdict."""
    return load_examples(get_lookup(session_factory), session_factory)
