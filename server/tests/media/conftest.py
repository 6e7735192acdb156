import pytest

from loadstar.media.files import list_user_files


@pytest.fixture
def list_stored_keys(settings, user):
    """Lists the storage keys of the files that `user` has on disk."""
    return lambda: [path.stem for path in list_user_files(settings.media_directory, user.id)]
