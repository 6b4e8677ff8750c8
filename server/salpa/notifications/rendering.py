"""Renders email content in the shared layout, as HTML and as text."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from salpa.core.language import Language
from salpa.integrations.mailer import Email
from salpa.notifications.content import EmailContent

FOOTERS = {
    Language.IT: "Serve una mano? Scrivici dalla sezione Assistenza dell’app Salpa.",
    Language.EN: "Need a hand? Write to us from Support in the Salpa app.",
}

template_environment = Environment(
    loader=PackageLoader("salpa.notifications"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_email(recipient: str, language: Language, content: EmailContent) -> Email:
    variables = {"content": content, "language": language, "footer": FOOTERS[language]}
    return Email(
        recipient=recipient,
        # A header value cannot contain a line break.
        subject=" ".join(content.subject.splitlines()),
        text=template_environment.get_template("email.txt").render(variables),
        html=template_environment.get_template("email.html").render(variables),
    )
