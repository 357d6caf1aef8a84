from fanlight.accounts.models import User
from fanlight.core.database import db
from tests.factories.accounts import create_agent, create_tenant
from tests.support.client import commit_test_session, get_item_ids, run_jobs, sign_in
from tests.support.mail import extract_invite_token


def run_command(app, *arguments):
    commit_test_session()
    return app.test_cli_runner().invoke(args=["suppliers", *arguments])


def get_email(membership):
    return db.session.get_one(User, membership.user_id).email


def test_an_operators_invite_approves_for_everybody(app, outbox):
    client = sign_in(create_tenant(email="sam@example.test"))
    run_command(app, "invite", "Sam@Example.test", "--name", "Aire Gas")
    run_jobs()
    token = extract_invite_token(outbox[0])

    client.post(f"/invites/{token}/accept")

    supplier = client.get("/supplier").json
    assert (supplier["name"], supplier["approved"]) == ("Aire Gas", True)


def test_approve_lists_the_supplier_for_every_portfolio(app, supplier, offering):
    run_command(app, "approve", get_email(supplier))

    assert get_item_ids(sign_in(create_agent()).get("/offerings")) == [str(offering.id)]


def test_withdraw_removes_every_approval(app, agent, supplier, offering):
    run_command(app, "approve", get_email(supplier))
    run_command(app, "withdraw", get_email(supplier))

    assert get_item_ids(sign_in(agent).get("/offerings")) == []


def test_an_unknown_address_is_reported(app):
    result = run_command(app, "approve", "nobody@example.test")

    assert result.exit_code == 1
    assert "No supplier has joined with the address nobody@example.test" in result.output


def test_an_invalid_address_is_reported(app):
    result = run_command(app, "invite", "sam", "--name", "Aire Gas")

    assert result.exit_code == 2
    assert "Not a valid email address." in result.output
