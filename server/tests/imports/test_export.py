from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.factories.accounts import create_agent
from tests.factories.imports import CLEAN_CSV, build_csv, import_sheet, preview_sheet
from tests.support.client import sign_in

EXTRA_CELLS = {
    "Postcode": "SY10 7AA",
    "Nation": "Wales",
    "Tenant name": "=1+1",
    "Tenant phone": "+44 7700 900123",
    "Move-out date": "2027-06-02",
    "EPC rating": "C",
}


@pytest.fixture
def agent(app):
    return sign_in(create_agent())


def read_values(content):
    return list(load_workbook(BytesIO(content)).active.values)


def export_portfolio(client):
    return client.get("/portfolio/export").data


def test_export_has_the_columns_and_rows_of_the_sample(agent):
    import_sheet(agent)

    headings, *rows = read_values(export_portfolio(agent))

    assert (",".join(headings), len(rows)) == (CLEAN_CSV.decode().splitlines()[0], 6)


@pytest.mark.parametrize("content", [CLEAN_CSV, build_csv(EXTRA_CELLS)], ids=["sample", "extras"])
def test_export_imports_again_unchanged(agent, content):
    assert import_sheet(agent, content)["errors"] == []
    other_agent = sign_in(create_agent())

    import_sheet(other_agent, export_portfolio(agent))

    assert read_values(export_portfolio(other_agent)) == read_values(export_portfolio(agent))


def test_export_omits_other_portfolios(agent):
    import_sheet(agent)

    assert len(read_values(export_portfolio(sign_in(create_agent())))) == 1


@pytest.mark.parametrize("name", ["=1+1", "+Sam", "-Sam", "@Sam"])
def test_cell_that_resembles_a_formula_stays_text(agent, name):
    import_sheet(agent, build_csv({"Tenant name": name}))

    cell = load_workbook(BytesIO(export_portfolio(agent))).active["N2"]

    assert (cell.value, cell.data_type, cell.quotePrefix) == (name, "s", True)


def test_cell_that_resembles_rich_text_markup_stays_text(agent):
    name = "<r><t>Sam</t></r>"
    import_sheet(agent, build_csv({"Tenant name": name}))

    assert load_workbook(BytesIO(export_portfolio(agent))).active["N2"].value == name


def test_export_does_not_depend_on_the_batch_size(agent, monkeypatch):
    import_sheet(agent, build_csv({"Address line 1": "1 Elm Road"}, EXTRA_CELLS))
    expected_values = read_values(export_portfolio(agent))

    monkeypatch.setattr("fanlight.imports.queries.EXPORT_BATCH_SIZE", 1)

    assert read_values(export_portfolio(agent)) == expected_values


def test_rejected_rows_import_once_fixed(agent):
    record = import_sheet(agent, build_csv({"Postcode": "LS6"}, {"Tenant name": "Ada Reed"}))
    workbook = load_workbook(BytesIO(agent.get(f"/imports/{record['id']}/rejected-rows").data))
    assert workbook.active["A2"].value == "Postcode: Enter the whole postcode, such as LS6 2AB."
    workbook.active["D2"] = "LS6 2AB"
    workbook.save(stream := BytesIO())

    assert import_sheet(agent, stream.getvalue())["tenantCount"] == 2


def test_filled_template_is_read(agent):
    workbook = load_workbook(BytesIO(agent.get("/portfolio/template").data))
    workbook.active.append(["3 Orchard Close", None, "Norwich", "NR2 3TD"])
    workbook.save(stream := BytesIO())

    record = preview_sheet(agent, stream.getvalue())

    assert record["propertyCount"] == 1
    assert all(column["field"] for column in record["columns"])


def test_empty_template_fails_with_its_cause(agent):
    record = preview_sheet(agent, agent.get("/portfolio/template").data)

    assert (record["status"], record["failure"]["code"]) == ("failed", "noRows")
