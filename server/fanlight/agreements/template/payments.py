"""The clauses of the assured periodic template on rent, bills and the deposit."""

from fanlight.agreements.terms import Bill, BillCharge, BillType, Section, Terms
from fanlight.core.formatting import format_date, format_pence
from fanlight.tenancies.formatting import format_rent
from fanlight.tenancies.models import RentPeriod

SHORTEST_MONTH_DAY_COUNT = 28
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}
BILL_LABELS = {
    BillType.COUNCIL_TAX: "Council tax",
    BillType.ELECTRICITY: "Electricity",
    BillType.GAS: "Gas or other fuel",
    BillType.WATER: "Water and sewerage",
    BillType.COMMUNICATIONS: "Broadband, phone or TV services",
    BillType.TV_LICENCE: "TV licence",
    BillType.GREEN_DEAL: "Green Deal energy efficiency charge",
}


def describe_rent_day(terms: Terms) -> str:
    """Return the recurring due date, such as "on the 1st of each month"."""
    if terms.rent_period is RentPeriod.WEEKLY:
        return f"every {terms.period_start_date:%A}"
    day = terms.period_start_date.day
    rent_day = f"on the {day}{ORDINAL_SUFFIXES.get(day, 'th')} of each month"
    if day > SHORTEST_MONTH_DAY_COUNT:
        return f"{rent_day}, or the last day of a shorter month"
    return rent_day


def describe_first_payment(terms: Terms) -> str:
    """Return when the first rent is due, with the apportionment of a partial first period."""
    first_payment = (
        f"The first payment is due on {format_date(terms.start_date)} or, if later, on the day "
        "that every party has signed this agreement."
    )
    if terms.period_start_date == terms.start_date:
        return first_payment
    return (
        f"{first_payment} It covers the days until the next rent day, in proportion if they are "
        f"less than a full {terms.period_name}."
    )


def build_rent_section(terms: Terms) -> Section:
    """Return the rent, its due dates and the procedure for an increase."""
    return Section(
        "Rent",
        (
            f"The rent is {format_rent(terms.rent_pence, terms.rent_period)}. "
            f"It is due {describe_rent_day(terms)}, for the "
            f"{terms.period_name} that begins on that day.",
            describe_first_payment(terms),
            "No rent is due before this agreement is signed, or before the period that it covers.",
            "If we propose a new rent, we must serve a notice on you under section 13 of the "
            "Housing Act 1988. We can do that no more than once a year, and must give at least "
            "two months' notice. You may challenge the new rent at the First-tier Tribunal.",
            "We will ask for no payment that the Tenant Fees Act 2019 prohibits. You pay nothing "
            "for referencing, an inventory, check-in, check-out or professional cleaning. We may "
            "charge the reasonable, evidenced cost of replacing a lost key or security device.",
        ),
    )


def describe_bill(bill: Bill, terms: Terms) -> str:
    """Return how `bill` is paid to the landlord, and how its amount is notified."""
    label = BILL_LABELS[bill.type]
    if bill.charge is BillCharge.INCLUDED:
        return f"{label}: included in the rent. You pay nothing more for it."
    if bill.amount_pence is None:
        return (
            f"{label}: paid to us on top of the rent. We will tell you each amount in writing, "
            "with a copy of the bill, within 14 days of receiving it. Payment is due 14 days "
            "after we tell you."
        )
    return (
        f"{label}: paid to us on top of the rent, at {format_pence(bill.amount_pence)} a "
        f"{terms.period_name}, due on each rent day. If the cost to us changes, we will tell you "
        "the new amount in writing at least one month before it is due."
    )


def build_bills_section(terms: Terms) -> Section:
    """Return the bills paid to the landlord, and who pays the rest."""
    if not terms.options.bills:
        return Section(
            "Bills",
            (
                "No bills are included in the rent, and you pay none to us.",
                "You pay the council tax, utilities, TV licence and communication services for "
                "the home directly to whoever charges them, unless the law makes us liable.",
            ),
        )
    return Section(
        "Bills",
        (
            *(describe_bill(bill, terms) for bill in terms.options.bills),
            "You pay any other council tax, utility, TV licence or communication bill for the "
            "home directly to whoever charges it, unless the law makes us liable.",
        ),
    )


def build_deposit_section(terms: Terms) -> Section:
    """Return the deposit, its protection and the permitted deductions."""
    if terms.deposit_pence == 0:
        return Section("Deposit", ("No deposit is payable for this tenancy.",))
    return Section(
        "Deposit",
        (
            f"The deposit is {format_pence(terms.deposit_pence)}. It is security for your duties "
            "under this agreement.",
            "Within 30 days of receiving it, we will protect it in a government-approved tenancy "
            "deposit scheme and give you the prescribed information about that scheme.",
            "When the tenancy ends we may ask to keep a reasonable amount for unpaid rent or "
            "bills, missing items, or damage and cleaning beyond fair wear and tear. We will "
            "explain each amount in writing.",
            "We will return the rest within 10 days of agreeing the amount with you. If we cannot "
            "agree, either of us may use the scheme's free dispute service.",
        ),
    )
