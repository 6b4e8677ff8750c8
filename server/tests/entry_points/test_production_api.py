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


async def test_workers_log_request_ids_and_no_secrets(start_server, smtp_server):
    process, client = await start_server("salpa.main", "--workers", 2)
    code, token = await sign_in(client, smtp_server)
    traveller = {"firstName": "A", "lastName": "B", "birthDate": "1990-01-01", "documentNo": "YA12"}

    response = await client.put("/me/travellers", json={"items": [traveller]})

    log = process.read_output()
    [log_line] = [line for line in log.splitlines() if response.headers["X-Request-ID"] in line]
    assert '"PUT /me/travellers HTTP/1.1" 200' in log_line
    assert [secret for secret in (code, token, "YA12") if secret in log] == []
