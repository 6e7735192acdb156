"""Requests shared by the tests of memory and of the injury check."""


def report_injury(phone, body_region="knee"):
    response = phone.client.post("/memory/injuries", json={"body_region": body_region})
    return response.raise_for_status().json()


def request_check(phone, item, is_still_hurting):
    body = {"is_still_hurting": is_still_hurting}
    return phone.client.post(f"/memory/{item['id']}/check", json=body)


def delete_item(phone, item):
    return phone.client.delete(f"/memory/{item['id']}").raise_for_status().json()


def list_items(phone):
    return phone.get("/memory")["items"]
