import re

from playwright.sync_api import expect

from dev.environment import OPERATOR_EMAIL, OPERATOR_PASSWORD
from dev.stack import wait_until
from tests.support.exports import build_archive, build_document, build_entry
from tests.support.requests import get_texts
from tests.support.words import SHOP_ENTRY_ID


def sign_in(page, password=OPERATOR_PASSWORD):
    page.get_by_role("textbox", name="Email").fill(OPERATOR_EMAIL)
    page.get_by_label("Password", exact=True).fill(password)
    page.get_by_role("button", name="Sign in").click()


def build_file(name, content):
    return {"name": name, "mimeType": "application/octet-stream", "buffer": content}


def upload_file(page, file):
    page.get_by_role("button", name="Dictionary export").set_input_files(file)
    page.get_by_role("button", name="Upload and import").click()


def test_uploaded_export_is_imported_and_served(page, stack):
    document = build_document(build_entry(SHOP_ENTRY_ID, "A &quot;store&quot;."))
    sign_in(page)
    expect(page.get_by_text("No imports yet")).to_be_visible()

    upload_file(page, build_file("<b>사전.zip", build_archive({"1.xml": document})))
    expect(page.get_by_role("listitem")).to_contain_text("<b>사전.zip Waiting")
    with stack.run_worker():
        expect(page.get_by_role("listitem")).to_contain_text("1 word updated from 1 entry.")
        wait_until(lambda: stack.inbox, description="the result mail")

    assert get_texts(stack.client, "1") == ['A "store".']
    assert stack.inbox[0].subject == "Dictionary import finished"


def test_refused_upload_shows_the_reason(page):
    sign_in(page)

    upload_file(page, build_file("export.zip", b"not a ZIP"))

    expect(page.get_by_role("alert")).to_contain_text("The ZIP file is damaged.")


def test_file_over_500_mb_is_refused_with_the_limit(page, tmp_path):
    path = tmp_path / "export.xml"
    with path.open("wb") as sparse_file:
        sparse_file.truncate(500_000_001)
    sign_in(page)

    upload_file(page, path)

    expect(page.get_by_role("alert")).to_contain_text("over the limit of 500 MB")


def test_operator_resets_a_forgotten_password_and_signs_out(page, stack):
    sign_in(page, "forgotten")
    expect(page.get_by_role("alert")).to_contain_text("email and password")

    page.get_by_role("link", name="Forgot your password?").click()
    expect(page.get_by_role("heading", name="Reset your password")).to_be_visible()
    page.get_by_role("textbox", name="Email").fill(OPERATOR_EMAIL)
    page.get_by_role("button", name="Send the link").click()
    wait_until(lambda: stack.inbox, description="the reset mail")
    page.goto(re.search(r"http://\S+", stack.inbox[0].body)[0])
    page.get_by_label("New password").fill("a new password")
    page.get_by_role("button", name="Save password").click()
    sign_in(page, "a new password")
    page.get_by_role("button", name="Sign out").click()

    expect(page.get_by_role("heading", name="Sign in")).to_be_visible()
