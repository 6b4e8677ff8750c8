from tests.fixtures.accounts import USER_EMAIL, extract_code


async def sign_in(client, smtp_server):
    await client.post("/auth/request", json={"email": USER_EMAIL})
    code = extract_code((await smtp_server.receive_message())["Subject"])
    result = (await client.post("/auth/verify", json={"email": USER_EMAIL, "code": code})).json()
    client.headers["Authorization"] = f"Bearer {result['token']}"
    return code, result["token"]


async def test_placeholder_secret_stops_start_up_with_one_line(start_module, environment):
    environment["SECRET_KEY"] = "changeme"

    process = start_module("salpa.main")

    assert await process.wait_for_exit() == 1
    assert process.read_output() == (
        "Invalid settings. SECRET_KEY: must be 32 or more random characters "
        "(openssl rand -hex 32)\n"
    )


async def test_workers_log_the_request_id_of_the_response(start_server):
    process, client = await start_server("salpa.main", "--workers", 2)

    request_id = (await client.get("/health")).headers["X-Request-ID"]

    [log_line] = [line for line in process.read_output().splitlines() if request_id in line]
    assert '"GET /health HTTP/1.1" 200' in log_line


async def test_log_holds_no_code_token_or_document_number(start_server, smtp_server):
    process, client = await start_server("salpa.main", "--workers", 1)
    code, token = await sign_in(client, smtp_server)
    traveller = {"firstName": "A", "lastName": "B", "birthDate": "1990-01-01", "documentNo": "YA12"}

    (await client.put("/me/travellers", json={"items": [traveller]})).raise_for_status()

    assert [secret for secret in (code, token, "YA12") if secret in process.read_output()] == []
