from tests.integration.support.services import extract_code


def test_code_from_the_mail_signs_in(stack, visitor):
    visitor.request_code()
    code = extract_code(stack.smtp.get_latest_message(visitor.email))

    response = visitor.request("POST", "/auth/verify", json={"email": visitor.email, "code": code})

    assert response.json()["user"]["email"] == visitor.email


def test_mail_has_the_code_in_its_html_part(stack, visitor):
    visitor.request_code(locale="it")

    message = stack.smtp.get_latest_message(visitor.email)

    assert extract_code(message) in message.get_body("html").get_content()
