"""Sign-in requests shared by the account tests."""

from concurrent.futures import ThreadPoolExecutor

EMAIL = "ada@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def obtain_code(client, mailer, email=EMAIL):
    request_code(client, email).raise_for_status()
    return mailer.latest_codes[email]


def submit_code(client, code, email=EMAIL, time_zone="UTC"):
    return client.post("/auth/token", json={"email": email, "code": code, "time_zone": time_zone})


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(client, code, count):
    return [submit_code(client, create_wrong_code(code)) for _ in range(count)]


def run_concurrently(send_request, count):
    with ThreadPoolExecutor(count) as executor:
        futures = [executor.submit(send_request) for _ in range(count)]
    return [future.result() for future in futures]
