"""The validation errors of a row. The preview and the file of rejected rows share this wording."""

from dataclasses import dataclass, field

from fanlight.imports.columns import Column

EXPLANATIONS = {
    "columnMissing": "No column was matched to this. Match one, or add it to your file.",
    "columnAmbiguous": "More than one column could hold this. Choose which to use.",
    "extraCells": "This row has more cells than the headings. Look for a stray comma.",
    "valueMissing": "This can’t be left empty.",
    "invalidText": "This is too long, or holds a spreadsheet error or unreadable characters.",
    "garbledText": "Accents were garbled in saving. Save the file as XLSX or CSV UTF-8.",
    "invalidPostcode": "Enter the whole postcode, such as LS6 2AB.",
    "invalidEmail": "Enter one email address, such as name@example.com.",
    "invalidDate": "This isn’t a real date. Enter the day first, such as 03/04/2025 for 3 April.",
    "dateOrderAmbiguous": (
        "Dates in this file seem to have the month first. Put the day first, or spell the month."
    ),
    "invalidAmount": "Enter an amount in pounds, such as 1300.00.",
    "amountAmbiguous": "The point could mark pence or thousands. Write it like 1300.00.",
    "invalidBedrooms": "Enter a whole number from 0 to 50.",
    "invalidYesNo": "Enter Yes or No.",
    "invalidPropertyType": "Enter House, Flat, Bungalow, Maisonette or Studio.",
    "invalidRentPeriod": "Enter Monthly or Weekly. Other rent periods aren’t supported.",
    "rentPeriodMissing": "Say whether the rent is Monthly or Weekly.",
    "rentPeriodConflict": "The rent is marked as both monthly and weekly.",
    "invalidNation": "Enter England, Wales, Scotland or Northern Ireland.",
    "invalidEpcRating": "Enter a letter from A to G.",
    "postcodeOutsideUk": "The Channel Islands and the Isle of Man aren’t supported.",
    "nationRequired": (
        "This postcode is on a border. Add a Nation column, and enter England, Wales or Scotland."
    ),
    "valueConflict": "Row {row_number} gives something different for the same {subject}.",
    "landlordMissing": "Enter the landlord’s name. A home with tenants needs an owner.",
    "landlordAmbiguous": "You have more than one landlord like this. Give their name and email.",
    "propertyNotActive": "This home is archived or still a draft. Restore or finish it first.",
    "tenancyOverlap": (
        "This overlaps {other}. Joint tenants need the same start date, "
        "and separate lets need different rooms."
    ),
    "tenantNotOnTenancy": (
        "This tenancy is already in Fanlight without this tenant. Change its tenants there."
    ),
    "tooManyTenants": "A tenancy can have up to {limit} tenants.",
    "duplicateTenantEmail": "Each joint tenant needs their own email address, or none.",
    "depositAboveCap": "The most that can lawfully be held for this rent is {cap}.",
    "periodStartTooLate": "This must be no later than the next rent day.",
    "rentIncreaseOutsideTenancy": "This must be between the tenancy’s start and today.",
    "rentIncreasesOutOfOrder": "The first increase can’t be after the last one.",
    "endBeforeStart": "This is before the tenancy’s start.",
    "relatedRowRejected": "This goes with row {row_number}, which needs fixing first.",
}


@dataclass(frozen=True, slots=True)
class Problem:
    row_number: int
    column: Column
    code: str
    arguments: dict[str, object] = field(default_factory=dict)

    @property
    def explanation(self) -> str:
        return EXPLANATIONS[self.code].format_map(self.arguments)
