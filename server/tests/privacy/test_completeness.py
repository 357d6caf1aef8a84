from tests.privacy.columns import FREE_TEXT_COLUMNS, IMPERSONAL_COLUMNS, PERSONAL_COLUMNS
from tests.privacy.history import (
    add_short_lived_history,
    create_complete_history,
    mention_person_in_all_free_text,
)
from tests.privacy.support import (
    find_columns_with_trace,
    find_files_with_trace,
    get_searchable_columns,
    request_deletion,
    run_erasure,
)


def test_every_column_is_classified():
    assert (
        set(get_searchable_columns()) == FREE_TEXT_COLUMNS | PERSONAL_COLUMNS | IMPERSONAL_COLUMNS
    )


def test_erasure_leaves_no_trace(clock, storage_directory):
    letting = create_complete_history()
    columns_before_request = find_columns_with_trace()
    request_deletion(letting.tenant)
    clock.advance(days=26)
    add_short_lived_history(letting)
    mention_person_in_all_free_text()
    assert (
        columns_before_request | find_columns_with_trace() == FREE_TEXT_COLUMNS | PERSONAL_COLUMNS
    )
    assert find_files_with_trace(storage_directory) != []

    clock.advance(days=1)
    run_erasure()

    assert find_columns_with_trace() == set()
    assert find_files_with_trace(storage_directory) == []
