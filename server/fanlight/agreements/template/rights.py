"""The clauses of the assured periodic template that state the law.

They carry items 6 to 10 of the written statement that SI 2026/324 requires.
"""

from fanlight.agreements.terms import Section, Terms

REPAIRS = Section(
    "Our duty to keep the home safe and in repair",
    (
        "We must make sure that the home is fit for human habitation when the tenancy starts and "
        "throughout it, to the extent required by section 9A of the Landlord and Tenant Act 1985.",
        "Under section 11 of the Landlord and Tenant Act 1985, and to the extent that it "
        "requires, we must keep in repair the structure and exterior of the home, including its "
        "drains, gutters and external pipes.",
        "Under the same section we must keep in repair and proper working order the installations "
        "for the supply of water, gas and electricity, for sanitation (including basins, sinks, "
        "baths and toilets), and for heating rooms and water.",
        "We will keep the furniture and appliances that we provide safe and in working order, "
        "unless you damaged them.",
        "We will fit a smoke alarm on every storey with a living area, and a carbon monoxide "
        "alarm in every living area with a fixed combustion appliance other than a gas cooker. We "
        "will test them on the first day, and repair or replace one that you report as faulty.",
        "We will insure the building, or see that it is insured. That insurance does not cover "
        "your belongings. If fire, flood or similar damage that you did not cause makes the home "
        "unfit to live in, you pay no rent until it is fit again.",
    ),
)

ELECTRICAL_SAFETY_CLAUSES = (
    "Under regulation 3 of the Electrical Safety Standards in the Private Rented Sector (England) "
    "Regulations 2020, as amended, we must make sure that the electrical safety standards are met "
    "while you live in the home.",
    "We must have the electrical installations inspected and tested by a qualified person at "
    "least every five years, or sooner if the last report says so. We must get a report of the "
    "results, and give you a copy before you move in and within 28 days of each new inspection.",
)

GAS_SAFETY_CLAUSES = (
    "Under regulation 36 of the Gas Safety (Installation and Use) Regulations 1998, we must keep "
    "the gas fittings that we provide, and the flues that serve them, in a safe condition.",
    "We must have each such appliance and flue checked by a Gas Safe registered engineer at the "
    "intervals that those regulations set, normally every 12 months. We must keep a record of the "
    "check, and give you a copy before you move in and within 28 days of each new check.",
)

ADAPTATIONS = Section(
    "Adaptations for a disability",
    (
        "You may ask us in writing for consent to improve the home for a disabled person who "
        "lives in it, or intends to, as their only or main home.",
        "Under section 190 of the Equality Act 2010 we must not unreasonably withhold consent "
        "where the improvement is likely to help that person enjoy the home, having regard to "
        "their disability. Section 6 of that Act defines a disabled person, and section 190(9) an "
        "improvement. Section 190 does not apply so far as this agreement gives the same right.",
        "If we refuse, we must give you our reasons in writing. If we do not reply within a "
        "reasonable time, we are treated as having withheld consent.",
    ),
)

PETS = Section(
    "Pets",
    (
        "You may keep a pet at the home if you ask in line with section 16A of the Housing Act "
        "1988 and we consent. Ask in writing and describe the pet. We cannot unreasonably refuse.",
        "We will answer in writing within 28 days, or within any longer time that section 16A "
        "allows, such as when we need more information or the consent of a superior landlord.",
        "You are responsible for any damage that your pet causes.",
    ),
)

POSSESSION = Section(
    "If we want to end the tenancy",
    (
        "In most circumstances we can end the tenancy only by obtaining a court order for "
        "possession of the home, and by the execution of that order.",
        "To obtain an order, we (or one of us, if there are joint landlords) must usually first "
        "serve on you a notice of proceedings for possession under section 8 of the Housing Act "
        "1988. It must be in the prescribed form and state the ground or grounds for possession.",
        "The ground or grounds determine the minimum period of notice, if any, that we must give "
        "before court proceedings begin.",
        "We may seek possession on any ground in Schedule 2 to that Act that applies, including "
        "unpaid rent, a breach of this agreement and antisocial behaviour. You do not have to "
        "leave only because a notice has run out.",
    ),
)


def build_safety_section(terms: Terms) -> Section:
    """Return the electrical safety duties, with the gas duties if `terms.has_gas`."""
    if terms.has_gas:
        return Section(
            "Electrical and gas safety", (*ELECTRICAL_SAFETY_CLAUSES, *GAS_SAFETY_CLAUSES)
        )
    return Section("Electrical safety", ELECTRICAL_SAFETY_CLAUSES)
