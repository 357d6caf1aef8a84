"""The clauses of the assured periodic template on living in the home and leaving it."""

from fanlight.agreements.terms import Section, Terms
from fanlight.core.formatting import format_date

TENANT_DUTIES = Section(
    "Looking after the home",
    (
        "Live in the home as your only or main home. Keep it reasonably clean, heated and "
        "ventilated, and keep any garden that is only yours tidy.",
        "Tell us as soon as you can about anything that needs repair, including leaks, damp, "
        "mould and faulty alarms. You can report it in the Fanlight app or in any other way.",
        "Do the small everyday jobs, such as changing light bulbs and alarm batteries, testing "
        "the alarms and putting the rubbish out for collection.",
        "Do not damage the home or its contents, or let visitors do so. You are not responsible "
        "for fair wear and tear.",
        "Do not cause a nuisance to neighbours, use the home for anything illegal, smoke indoors, "
        "block an escape route or interfere with an alarm.",
        "Get our written consent before you alter or decorate the home, change the locks, run a "
        "business from it, take in a lodger, sublet or transfer the tenancy. We will not "
        "unreasonably refuse or delay it. Ordinary working from home needs no consent.",
        "Lock the home when nobody is in, and tell us if it will be empty for more than 28 days.",
    ),
)

ACCESS = Section(
    "Your privacy and our access",
    (
        "You have the right to live in the home without interference from us or anyone acting "
        "for us.",
        "You will let us in at a reasonable time of day to inspect, repair, carry out safety "
        "checks or, once notice has been given, show the home to others. We will give you at "
        "least 24 hours' written notice.",
        "We may enter without notice only in a real emergency, such as a fire, flood or gas leak.",
    ),
)

TENANT_NOTICE = Section(
    "If you want to end the tenancy",
    (
        "You may end the tenancy at any time by giving us at least two months' notice. The notice "
        "must end on a day when rent is due, or on the day before.",
        "Your notice must be in writing, in any form that you choose: a letter, an email, a text "
        "message or the Fanlight app.",
        "If there is more than one tenant, a valid notice from any one of you ends the tenancy "
        "for all of you. A shorter notice, or the withdrawal of a notice, needs the written "
        "agreement of us and every tenant.",
        "When the tenancy ends, return every key, take your belongings and rubbish, give us a "
        "forwarding address, and leave the home as clean and in the same condition as at the "
        "start, apart from fair wear and tear.",
        "We will repay any rent that you have paid for days after the tenancy ends.",
    ),
)

NOTICES = Section(
    "Notices",
    (
        "You may serve notices on us, including notices in legal proceedings, at the address for "
        "notices in the key terms. It is our address for the purposes of section 48 of the "
        "Landlord and Tenant Act 1987.",
        "We may serve notices and documents on you by hand or by first class post at the home, or "
        "by email to your address in the key terms or a later one that you give us in writing.",
        "A notice emailed to you is served on the day it is sent. One delivered by hand is served "
        "on the day it is left at the home, and one sent by post on the second working day after "
        "posting.",
        "Each of us will tell the other promptly if an address or email address changes.",
    ),
)

GENERAL = Section(
    "General terms",
    (
        "We use your personal data to manage the tenancy and meet our legal duties, in line with "
        "the UK GDPR. We share it only as needed for that, for example with a contractor, the "
        "deposit scheme, the council or a utility supplier.",
        "The law of England applies. Nothing in this agreement takes away a right that the law "
        "gives you. If a term cannot be enforced, the others still apply.",
        "This agreement is signed electronically, and takes effect when every party has signed. "
        "The signing record at the end of the completed copy is part of it.",
    ),
)

ADDITIONAL_TERMS_PROVISO = (
    "The following terms have been added for this tenancy. One has no effect so far as it "
    "conflicts with the law or with an earlier clause, sets a fixed term, reviews the rent or "
    "bans pets."
)


def build_tenancy_section(terms: Terms) -> Section:
    """Return the grant of the tenancy, its type and its supported accommodation status."""
    clauses = [
        "In this agreement “we” and “us” mean the landlord, “you” means the tenant, and “the "
        "home” means the property, each as named in the key terms. An agent may act for us.",
        "We let the home to you on an assured periodic tenancy under the Housing Act 1988, as "
        "amended by the Renters' Rights Act 2025. You are first entitled to possession on "
        f"{format_date(terms.start_date)}.",
        f"The tenancy has no fixed term. It runs from {terms.period_name} to {terms.period_name} "
        "until it is ended in a way that this agreement or the law allows.",
    ]
    if terms.room_name:
        clauses.append(
            "You have sole use of the room named in the key terms, and share the kitchen, "
            "bathrooms and other common parts with the other people who live at the property."
        )
    if len(terms.tenants) > 1:
        clauses.append(
            "You are joint tenants. Each of you is responsible, alone and together, for all of "
            "the rent and for every other duty of the tenant."
        )
    clauses.append(describe_supported_accommodation(terms))
    return Section("The tenancy", tuple(clauses))


def describe_supported_accommodation(terms: Terms) -> str:
    """Return the statement of whether the home is let as supported accommodation, and why."""
    if terms.options.support_description is None:
        return "The home is not let as supported accommodation."
    return (
        "The home is let as supported accommodation, as defined in paragraph 12 of Schedule 2 to "
        f"the Housing Act 1988, for this reason: {terms.options.support_description}"
    )
