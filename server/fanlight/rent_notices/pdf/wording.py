"""The guidance and notes of Form 4A (version 05.26), point for point, in Fanlight's sentences.

Text between double asterisks is bold. A nested tuple is a bulleted list.
"""

Passage = tuple[str | tuple[str, ...], ...]

FORM_TITLE = (
    "Landlord’s notice proposing a new rent for assured tenancies in the private rented sector"
)
LEGAL_BASIS = "Housing Act 1988 section 13(2), as amended"

INTRODUCTION: Passage = (
    "**Your landlord is giving you this notice to propose a new rent.**",
    "It is only for the private rented sector in England. A tenancy in the social rented sector "
    "needs **Form 4** instead.",
    "A new rent for an assured agricultural occupancy is proposed on **Form 5** in the social "
    "rented sector, and on **Form 5A** in the private rented sector.",
)
MINIMUM_NOTICE_WARNING = (
    "The new rent cannot start until at least two months after this notice is served on the "
    "tenant(s)."
)
INFORMATION_FOR_TENANT: Passage = (
    "Your landlord proposes that you pay a higher rent, starting on the date in "
    "**question 4.6**. **Read the whole of this notice straight away.**",
    "If you do not agree with the proposed rent, or anything in this notice is unclear, talk to "
    "your landlord, get advice, or do both.",
    "**If you want to challenge the proposed rent, you must act before the date in question 4.6.**",
    "**Section 5** explains what to do if you disagree, and where to get advice.",
)
NOTE_ON_SERVICE: Passage = (
    "You must be able to prove that this notice was served on your "
    "tenant. Where the written tenancy agreement sets out agreed methods of service, use one "
    "of them.",
    "Where it does not, you can give the notice to your tenant in person, leave it at their "
    "address, or send it by registered post.",
)

_CONTACT_DETAILS_NOTE = (
    "A phone number and an email address are recommended, but you may leave them out. By giving "
    "an email address you agree that the tenant and the tribunal may serve documents on you there."
)
_FREQUENCY_NOTE = (
    "such as every week, fortnight, four weeks or month. That is the tenancy period, and it "
    "cannot be longer than a month."
)

# Keyed by question number, or by the name of an unnumbered part.
MARGIN_NOTES: dict[str, Passage] = {
    "1.1": (
        "**Notes to landlord:** This notice may be filled in and signed either electronically "
        "or by hand.",
        "**Note 1.1:** For a joint tenancy, name every tenant.",
    ),
    "2.1": (
        "**Note 2.1:** Your tenant(s) must have someone they can contact about the proposed "
        "increase.",
    ),
    "2.3": (f"**Note to landlord 2.3:** {_CONTACT_DETAILS_NOTE}",),
    "3.3": (f"**Note to agent 3.3:** {_CONTACT_DETAILS_NOTE}",),
    "4.1": (f"**Note 4.1:** Say how often the rent is paid, {_FREQUENCY_NOTE}",),
    "4.3": ("**Note 4.3:** Leave this blank if the rent has not risen since the tenancy began.",),
    "4.4": (
        "**Note 4.4:** This date shows whether 52 or 53 weeks must pass after the last "
        "increase (see **Note A3**). Leave it blank if the rent has not risen since "
        "11 February 2003.",
    ),
    "4.5": (f"**Note 4.5:** Say how often the new rent is to be paid, {_FREQUENCY_NOTE}",),
    "4.6": (
        "**Note 4.6:** Rules limit how early this date can be. **Note A**, at the end of "
        "this notice, explains them.",
    ),
    "4.7": (
        "**Note 4.7:** A breakdown helps tenants see which charges their rent covers. List a "
        "charge only if it is part of the rent, and the tenant does not pay it straight to a "
        "third party or to the landlord on top of the rent.",
        "Each charge is a share of the full rent, so it covers the same tenancy period as "
        "**question 4.5**.",
        "**Communication services** may cover a landline telephone, the internet, and cable or "
        "satellite TV.",
        "**Note B**, at the end of this notice, has guidance to follow.",
    ),
    "signature": (
        "**Note to landlord:** Joint landlords can each sign, using the boxes for additional "
        "signatures below, or can agree that one of them signs for all.",
    ),
}

_NEXT_STEPS: dict[str, Passage] = {
    "5.1": (
        "**If you accept the proposed new rent,** arrange to pay it.",
        (
            "Change the amount of any standing order. Your bank can help if you are not sure how.",
            "If you claim Universal Credit, tell the Department for Work and Pensions once the "
            "increase has started. There is advice at "
            "https://www.gov.uk/universal-credit/changes-of-circumstances",
            "If you claim Housing Benefit, tell your local authority’s Housing Benefit Office. "
            "There is advice at "
            "https://www.gov.uk/housing-benefit/report-a-change-of-circumstances",
            "To see whether the rent is affordable, look up the Local Housing Allowance rates for "
            "your local authority at "
            "https://lha-direct.voa.gov.uk/",
        ),
    ),
    "5.2": (
        "**If you do not accept the new rent,** you must act before the starting date in "
        "**question 4.6**. The new rent starts on that date unless you do one of these things:",
        (
            "Reach a written agreement with your landlord to change the increase or delay it.",
            "Refer the new rent to the tribunal. You can do so if you think that it is above the "
            "market rate, or that something else is wrong with this notice: for example, that you "
            "were given it less than two months before the date of the proposed increase.",
        ),
        "You can apply to the tribunal for a determination of a market rent at "
        "https://www.gov.uk/guidance/apply-for-a-market-rent-determination",
        "Your landlord can reply to your application, and you can then respond to that reply.",
        "Your application must reach the tribunal before the start date in **question 4.6**. "
        "Tell your landlord if you refer the rent to the tribunal, or they may assume that you "
        "agree to it.",
        "In deciding the rent for your home, the tribunal can take other things into account, "
        "such as the condition of the property.",
        "It decides what rent the landlord could reasonably expect from letting the property on "
        "the open market on the same terms. Its figure may be above or below the proposed rent. "
        "**Even so, you will not have to pay more than the rent that your landlord first "
        "proposed in question 4.5.** Until the tribunal has decided, you do not have to pay the "
        "new amount.",
        "Looking at similar properties in your area may give you an idea of the market rate.",
    ),
    "5.3": (
        "If you have questions about this notice, or are worried that you may not be able to pay "
        "your rent, talk to your landlord, get advice, or do both. You can get advice from:",
        (
            "Shelter, at https://www.shelter.org.uk",
            "a citizens advice office, a housing advice centre or a law centre",
            "a legal representative. You can find a solicitor at "
            "https://solicitors.lawsociety.org.uk/",
        ),
        "If you are worried that you may become homeless, ask your local authority for support.",
    ),
}

_NOTE_A: dict[str, Passage] = {
    "A1.": (
        "The date in **question 4.6** has to meet all three of the requirements below. They "
        "come from section 13(2) of the Housing Act 1988, as amended by the Regulatory Reform "
        "(Assured Periodic Tenancies) (Rent Increases) Order 2003 and the Renters’ Rights Act "
        "2025.",
    ),
    "A2.": (
        "**First requirement:** in every case, at least two months must pass between the "
        "service of this notice and the start of the new rent.",
    ),
    "A3.": (
        "**Second requirement:** the first increase cannot start until 52 weeks after the "
        "tenancy began. Assured agricultural occupancies have a different rule, and need "
        "**Form 5** in the social rented sector or **Form 5A** in the private rented sector.",
        "Each later increase must usually come at least 52 weeks after the one before. But the "
        "new rent cannot start more than 6 days before the anniversary of the date in "
        "**question 4.4**. Where it would, the landlord has to wait one more week, making 53 "
        "weeks in all.",
        "Because 52 weeks is a little less than a calendar year, increases would otherwise creep "
        "earlier every year. The rule keeps them to a steady yearly cycle, and protects tenants "
        "from ever earlier demands. With a weekly tenancy, for example, a landlord could keep to "
        "the first Monday of each April. The rule began on 11 February 2003, which is why "
        "**question 4.4** is asked.",
    ),
    "A4.": (
        "**Third requirement:** in every case, the new rent must start on the first day of a "
        "tenancy period. If a monthly tenancy began on 20 April, for example, the new rent must "
        "start on the 20th of a month. If a weekly tenancy began on a Monday, it must start on a "
        "Monday.",
    ),
}

_NOTE_B: dict[str, Passage] = {
    "B1.": (
        "In the second and third columns of the table in **question 4.7**, enter ‘nil’ or the "
        "amount of the charge. The proposed charge may be the same as the existing one. Include a "
        "bill or charge only if it is part of the rent, and the tenant does not pay it straight "
        "to a third party or to the landlord on top of the rent. Include a service charge only if "
        "the tenancy agreement commits the tenant to a fixed amount.",
        "Leave out variable service charges, which change with costs (as section 18 of the "
        "Landlord and Tenant Act 1985 defines them).",
    ),
}

GUIDANCE_SECTIONS: dict[str, dict[str, Passage]] = {
    "5. What you (the tenant) should do next": _NEXT_STEPS,
    "Note A: When the proposed new rent can start": _NOTE_A,
    "Note B: Guidance on charges included in the rent": _NOTE_B,
}
