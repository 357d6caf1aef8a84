"""Each documented limit, at its value and just above it, with a cap on memory and time."""

import random
from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader

from tests.factories.files import build_image_content, build_pdf_content, encode_image
from tests.factories.imports import build_csv
from tests.factories.inspections import build_item
from tests.faults.support import records
from tests.faults.support.deployment import create_deployment
from tests.faults.support.processes import read_peak_memory_bytes, wait_until

MEBIBYTE = 1024 * 1024
MEMORY_LIMIT_BYTES = 1536 * MEBIBYTE
# One decoded 64-megapixel image takes 244 MiB, on top of the process's own memory.
MAX_WEB_PEAK_BYTES = 350 * MEBIBYTE
JOB_TIMEOUT_SECONDS = 300


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    """An allocation above the cap fails in any process. The HTTP client caps a request's time."""
    prefix = ["prlimit", f"--data={MEMORY_LIMIT_BYTES}"]
    with create_deployment(tmp_path_factory.mktemp("limits"), command_prefix=prefix) as deployment:
        deployment.start_all_processes()
        yield deployment


@pytest.fixture(scope="module")
def let(deployment):
    return records.create_let(deployment)


@pytest.fixture(autouse=True)
def assert_no_job_errors(deployment):
    earlier_error_count = len(deployment.list_logged_errors())
    yield
    wait_until(
        lambda: (
            deployment.list_logged_errors()[earlier_error_count:]
            or not deployment.list_unfinished_jobs()
        ),
        JOB_TIMEOUT_SECONDS,
    )
    assert deployment.list_logged_errors()[earlier_error_count:] == []


def assert_refused(response, expected_status, limit):
    assert response.status_code == expected_status, response.text[:500]
    assert str(limit) in response.json()["error"]["message"]


def upload_photos(client, photo_count, content):
    return [client.upload_file(content, "photo.jpg").json()["id"] for _ in range(photo_count)]


def test_image_is_limited_to_10_megabytes(let):
    content = build_image_content().ljust(10 * MEBIBYTE, b"\0")

    assert let.landlord.upload_file(content, "photo.jpg").status_code == 201
    assert_refused(let.landlord.upload_file(content + b"\0", "photo.jpg"), 413, 10 * MEBIBYTE)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("PNG", "RGBA"), ("WEBP", "RGB"), ("HEIF", "RGB")]
)
def test_image_of_64_megapixels_is_converted_outside_the_web_process(
    deployment, let, image_format, mode
):
    content = encode_image(Image.new(mode, (8000, 8000), "teal"), image_format)

    response = let.landlord.upload_file(content, "photo")

    assert response.status_code == 201, response.text
    [process_id] = deployment.web_server.list_child_ids()
    assert read_peak_memory_bytes(process_id) < MAX_WEB_PEAK_BYTES


@pytest.mark.parametrize("size", [(8000, 8001), (30_000, 30_000)])
def test_image_above_64_megapixels_is_refused(let, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert_refused(let.landlord.upload_file(content, "photo.png"), 413, 64_000_000)


def test_pdf_is_limited_to_20_megabytes(let):
    largest_content = build_pdf_content(20 * MEBIBYTE - 2048)

    assert let.landlord.upload_file(largest_content, "a.pdf").status_code == 201
    for size in (20 * MEBIBYTE, 40 * MEBIBYTE):
        response = let.landlord.upload_file(build_pdf_content(size), "a.pdf")
        assert_refused(response, 413, 20 * MEBIBYTE)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_is_limited_to_1_megabyte(let, is_chunked):
    def send_body(size):
        content = b'{"name": "Sam"}'.rjust(size)
        headers = {"Content-Type": "application/json"}
        data = iter([content]) if is_chunked else content
        return let.landlord.send_request("PATCH", "/me", data=data, headers=headers)

    assert send_body(MEBIBYTE - 1).status_code == 200
    assert_refused(send_body(MEBIBYTE + 1), 413, MEBIBYTE)


def test_message_is_limited_to_4000_characters(let):
    def send_message(length):
        return let.tenant.send_request("POST", let.messages_path, {"body": "é" * length})

    assert send_message(4000).status_code == 201
    assert_refused(send_message(4001), 422, 4000)


def test_footer_is_limited_to_300_characters(deployment):
    email = records.generate_email()
    agent = records.sign_in_by_email(deployment, email, role="agentAdmin", agencyName="Aire Lets")

    assert agent.send_request("PATCH", "/agency", {"reportFooter": "W" * 300}).status_code == 200
    assert_refused(agent.send_request("PATCH", "/agency", {"reportFooter": "W" * 301}), 422, 300)


def test_repair_is_limited_to_6_photos(let):
    file_ids = upload_photos(let.tenant, 7, build_image_content())

    def report_repair(photo_count):
        body = records.build_repair_body(let, file_ids[:photo_count])
        return let.tenant.send_request("POST", "/maintenance-requests", body)

    assert_refused(report_repair(7), 422, 6)
    assert report_repair(6).status_code == 201


def test_page_is_limited_to_100_items(let):
    assert let.landlord.send_request("GET", "/properties?limit=100").status_code == 200
    assert_refused(let.landlord.send_request("GET", "/properties?limit=101"), 422, 100)


def test_inspection_item_and_photo_counts_are_limited(let):
    noise = Image.frombytes("RGB", (100, 75), random.Random(0).randbytes(100 * 75 * 3))
    file_ids = upload_photos(let.landlord, 601, encode_image(noise.resize((1000, 750))))
    items = [build_item(photoFileIds=file_ids[:600][index : index + 1]) for index in range(1000)]
    body = {"propertyId": let.property_id, "type": "midTerm", "items": items}
    inspection = let.landlord.post("/inspections", body)
    path = f"/inspections/{inspection['id']}"
    extra_photo = {"id": inspection["items"][-1]["id"], "photoFileIds": file_ids[600:]}

    assert_refused(let.landlord.send_request("PATCH", path, {"items": [build_item()]}), 422, 1000)
    assert_refused(let.landlord.send_request("PATCH", path, {"items": [extra_photo]}), 422, 600)
    let.landlord.post(f"{path}/finalise", {"sharedWithTenant": False})
    file_id = wait_until(lambda: let.landlord.get(path)["pdfFileId"], JOB_TIMEOUT_SECONDS)
    assert len(PdfReader(BytesIO(let.landlord.download_file(file_id))).pages) > 50


def wait_for_import(client, response):
    """Return the import that `response` holds, once no job is working on it."""
    assert response.ok, response.text
    path = f"/imports/{response.json()['id']}"
    wait_until(
        lambda: client.get(path)["status"] not in {"parsing", "importing"}, JOB_TIMEOUT_SECONDS
    )
    return client.get(path)


def upload_rows(client, row_count):
    rows = [{"Address line 1": f"{index + 1} Albion Terrace"} for index in range(row_count)]
    return client.upload_file(build_csv(*rows), "portfolio.csv", "/imports")


def test_import_of_20000_rows_completes(deployment):
    landlord = records.register_landlord(deployment)
    preview = wait_for_import(landlord, upload_rows(landlord, 20_000))

    response = landlord.send_request("POST", f"/imports/{preview['id']}/confirm")

    result = wait_for_import(landlord, response)
    assert (result["status"], result["propertyCount"]) == ("completed", 20_000)


def test_import_above_20000_rows_is_refused(let):
    assert_refused(upload_rows(let.landlord, 20_001), 422, 20_000)


def test_import_of_10_megabytes_is_read(let):
    content = build_csv({}).ljust(10 * MEBIBYTE, b"\n")

    response = let.landlord.upload_file(content, "portfolio.csv", "/imports")

    assert wait_for_import(let.landlord, response)["propertyCount"] == 1


def test_import_above_10_megabytes_is_refused(let):
    response = let.landlord.upload_file(b"a" * (10 * MEBIBYTE + 1), "portfolio.csv", "/imports")

    assert_refused(response, 413, 10 * MEBIBYTE)
