"""The text of each answer, which both layouts of the form print."""

from fanlight.core.database import JsonObject
from fanlight.core.formatting import format_pence
from fanlight.rent_notices.form import ChargeType, Form, Party
from fanlight.tenancies.formatting import PERIOD_NAMES


def format_landlord_names(form: Form) -> str:
    return ", ".join([form.landlord.name, *form.joint_landlord_names])


def build_answers(form: Form) -> dict[str, str]:
    """Return every answer other than the dates, by key. A blank answer is an empty string."""
    first_line = ", ".join(filter(None, (form.room_name, form.premises["address1"])))
    answers = {
        "tenant_names": "\n".join(tenant.name for tenant in form.tenants),
        **_build_address_answers("premises", {**form.premises, "address1": first_line}),
        **_build_party_answers("landlord", form.landlord),
        "landlord_name": format_landlord_names(form),
        **_build_party_answers("agent", form.agent or Party(name="")),
        "current_rent": format_pence(form.current_rent_pence),
        "proposed_rent": format_pence(form.proposed_rent_pence),
        "frequency": f"per {PERIOD_NAMES[form.rent_period]}",
        "signer_name": form.signer.name if form.signer else "",
    }
    charges = {charge.type: charge for charge in form.charges}
    for charge_type in ChargeType:
        charge = charges.get(charge_type)
        answers[f"{charge_type}_existing"] = _format_charge(charge.existing_pence if charge else 0)
        answers[f"{charge_type}_proposed"] = _format_charge(charge.proposed_pence if charge else 0)
    return answers


def _format_charge(amount_pence: int) -> str:
    return format_pence(amount_pence) if amount_pence else "nil"


def _build_address_answers(prefix: str, address: JsonObject) -> dict[str, str]:
    names = ("address1", "address2", "town", "county", "postcode")
    return {f"{prefix}_{name}": address.get(name) or "" for name in names}


def _build_party_answers(prefix: str, party: Party) -> dict[str, str]:
    return {
        f"{prefix}_name": party.name,
        **_build_address_answers(prefix, party.address or {}),
        f"{prefix}_phone": party.phone or "",
        f"{prefix}_email": party.email or "",
    }
