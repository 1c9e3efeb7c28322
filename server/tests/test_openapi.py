from varco.write_openapi import OPENAPI_PATH, render_openapi_document


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi_document(), "Run `npm run codegen`"
