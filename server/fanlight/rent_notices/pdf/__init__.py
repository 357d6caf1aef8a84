"""The PDF of a notice: a branded cover page, then Form 4A."""

from fanlight.core import pdf
from fanlight.core.addresses import format_address
from fanlight.core.formatting import format_date
from fanlight.rent_notices.form import SERVICE_METHOD_PHRASES, Form
from fanlight.rent_notices.pdf.answers import format_landlord_names
from fanlight.rent_notices.pdf.equivalent_form import build_equivalent_form
from fanlight.rent_notices.pdf.official_form import append_official_form
from fanlight.tenancies.formatting import format_rent


def render_notice_pdf(
    form: Form, *, signature: bytes | None, branding: pdf.Branding, template: bytes | None
) -> bytes:
    """Return the PDF of `form`, on the official blank `template` if there is one.

    The result depends only on the arguments. `signature` is a PNG, or None to leave it out.
    """
    content = pdf.render_pdf(
        title="Notice of a proposed rent increase",
        subtitle=", ".join(filter(None, (form.room_name, format_address(form.premises)))),
        branding=branding,
        blocks=[_build_cover(form), [] if template else build_equivalent_form(form, signature)],
    )
    if template is None:
        return content
    return append_official_form(content, template, form, signature, branding)


def _build_cover(form: Form) -> pdf.Block:
    effective_date = format_date(form.effective_date)
    service_method = SERVICE_METHOD_PHRASES[form.service_method]
    preview_warning = pdf.build_callout(
        "This copy has not been signed or served. Do not give it to the tenants.",
        title="Preview only",
        tone=pdf.Tone.WARNING,
    )
    return [
        [] if form.signer else preview_warning,
        pdf.build_key_value_table(
            [
                ("To", "\n".join(tenant.name for tenant in form.tenants)),
                ("From", format_landlord_names(form)),
                ("Current rent", format_rent(form.current_rent_pence, form.rent_period)),
                (
                    "Proposed rent",
                    pdf.Bold(format_rent(form.proposed_rent_pence, form.rent_period)),
                ),
                ("Proposed start", pdf.Bold(effective_date)),
                ("Service", f"{format_date(form.served_date)}, {service_method}"),
            ]
        ),
        pdf.build_callout(
            "If you accept the new rent, or do nothing, it starts on that date. If you want a "
            "tribunal to decide the rent, it must receive your application before that date. "
            "Section 5 of the form explains how, and where to get advice.",
            title=f"If you disagree, act before {effective_date}",
        ),
        pdf.build_note(
            "This page is a summary and is not part of the notice. The notice is the Form 4A that "
            "follows. Please read all of it."
        ),
    ]
