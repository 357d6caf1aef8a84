from uuid import uuid4

import pytest

from fanlight.referencing.models import ReferenceProduct
from fanlight.referencing.provider import CheckAbandonedError, Submission


def build_submission(product=ReferenceProduct.FULL_REPORT, monthly_rent_share_pence=65_000):
    return Submission(
        reference_id=uuid4(),
        product=product,
        applicant_name="Siân O’Neill",
        applicant_email="applicant@example.com",
        monthly_rent_share_pence=monthly_rent_share_pence,
    )


@pytest.mark.parametrize("product", ReferenceProduct)
def test_every_product_is_accepted_without_a_rent(provider, product):
    assert provider.submit(build_submission(product, None))


def test_repeated_submission_returns_the_first_check(provider):
    submission = build_submission()

    assert provider.submit(submission) == provider.submit(submission)


def test_another_reference_of_one_applicant_is_another_check(provider):
    assert provider.submit(build_submission()) != provider.submit(build_submission())


def test_new_check_is_in_progress_or_has_a_pdf(provider):
    report = provider.fetch_report(provider.submit(build_submission()))

    assert report is None or report.pdf_content.startswith(b"%PDF-")


def test_unknown_check_is_abandoned(provider):
    with pytest.raises(CheckAbandonedError):
        provider.fetch_report(uuid4().hex)
