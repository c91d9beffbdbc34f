from app.models.user import Language
from app.services.mail_service import TEMPLATE_DIRECTORY, enqueue_email, render_email
from app.unit_of_work import open_unit_of_work


def render_sign_in_email(code):
    return render_email("sign_in_code", Language.FR, {"code": code, "lifetime_minutes": 10})


def list_template_names(language):
    return {path.name for path in (TEMPLATE_DIRECTORY / language).iterdir()}


def test_every_template_exists_in_both_languages():
    assert list_template_names(Language.EN) == list_template_names(Language.FR)


def test_variables_are_escaped_only_in_html():
    content = render_sign_in_email("<b>&")

    assert "&lt;b&gt;&amp;" in content["html"]
    assert "<b>&" in content["text"]


async def test_enqueued_email_is_sent_by_task(runtime, task_queue, smtp_sink):
    async with open_unit_of_work(runtime) as unit_of_work:
        enqueue_email(unit_of_work, "claire@example.com", render_sign_in_email("123456"))

    await task_queue.run_queued_tasks()

    assert smtp_sink.get_latest_code("claire@example.com") == "123456"
