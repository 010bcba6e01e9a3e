import json
import re

EMAIL = "coach@club.example"
PASSWORD = "correct horse"


class CoachClient:
    """Calls the API as one signed-in coach."""

    def __init__(self, client, email):
        self.client = client
        self.email = email
        login = log_in(client, email).json()
        self.id = login["coach"]["id"]
        self.token = login["token"]

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        # Unlike the client's encoder, json.dumps can send NaN and lone surrogates.
        content = None if body is None else json.dumps(body)
        return self.client.request(method, path, content=content, headers=headers)

    def send_push(self, items, data_epoch=0):
        return self.send_request("POST", "/sync/push", {"dataEpoch": data_epoch, "items": items})

    def push_items(self, *items):
        """Return the outcome of each item."""
        results = self.send_push(items).raise_for_status().json()["results"]
        return [result["outcome"] for result in results]

    def pull_page(self, since=0):
        return self.send_request("GET", f"/sync/pull?since={since}").raise_for_status().json()

    def pull_pages(self, since=0):
        pages = [self.pull_page(since)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["cursor"]))
        return pages

    def pull_changes(self, since=0):
        return [change for page in self.pull_pages(since) for change in page["changes"]]

    def get_cursor(self):
        return self.pull_pages()[-1]["cursor"]

    def delete_data(self):
        return self.send_request("DELETE", "/account/data")


class RecordingMailer:
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)

    def get_last_code(self):
        return find_code(self.mails[-1].body)


def find_code(text):
    return re.search(r"\b\d{6}\b", text).group()


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, **fields):
    body = {"email": EMAIL, "code": code, "password": "new password", **fields}
    return client.post("/auth/password-reset/confirm", json=body)


def get_error(response):
    return response.status_code, response.json()["code"]
