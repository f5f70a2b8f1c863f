"""The public pages that the app and both store listings link to."""

from email.utils import parseaddr
from html import escape
from importlib.resources import files
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from signal_caller.dependencies import CurrentSettings
from signal_caller.errors import NotFoundError

router = APIRouter(prefix="/legal", include_in_schema=False)

PAGE_TITLES = {
    "privacy": "Privacy policy",
    "terms": "Terms of use",
    "delete-account": "Delete your account",
}


@router.get("/{page_name}")
def get_legal_page(page_name: str, settings: CurrentSettings) -> HTMLResponse:
    if page_name not in PAGE_TITLES:
        raise NotFoundError(f"page_name: expected one of {', '.join(PAGE_TITLES)}")
    support_email = escape(settings.support_email or parseaddr(settings.mail_from)[1])
    content = _render_template(page_name, support_email=support_email)
    return HTMLResponse(_render_template("layout", title=PAGE_TITLES[page_name], content=content))


def _render_template(name: str, **values: str) -> str:
    source = files("signal_caller.legal").joinpath(f"{name}.html").read_text(encoding="utf-8")
    return Template(source).substitute(values)
