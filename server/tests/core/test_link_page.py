from tests.support.client import ApiClient


def test_invite_page_links_to_the_app(app):
    assert 'href="fanlight://invites/abc-123"' in ApiClient().get("/app/invites/abc-123").text


def test_markup_in_the_path_stays_text(app):
    assert "<script>" not in ApiClient().get('/app/"><script>').text


def test_page_does_not_pass_its_token_to_other_sites(app):
    assert ApiClient().get("/app/invites/abc").headers["Referrer-Policy"] == "no-referrer"


def test_the_link_page_passes_the_role_to_the_app(app):
    page = ApiClient().get("/app/agreements/1?role=tenant").text

    assert 'href="fanlight://agreements/1?role=tenant"' in page
