"""A conversation with the coach, through the API."""

import uuid
from unittest import mock

from loadstar.coach.interpretation.types import Command, ExerciseMention, Interpretation, Slots


def create_command(intent, *exercise_ids, text="", replacement_id=None, **slots):
    """The first of `exercise_ids` is the command's exercise, and the rest are listed after it."""
    mentions = [ExerciseMention(id_.replace("_", " "), (id_,)) for id_ in exercise_ids]
    if mentions:
        slots |= {"exercise": mentions[0], "other_exercises": tuple(mentions[1:])}
    if replacement_id:
        slots["replacement"] = ExerciseMention(replacement_id, (replacement_id,))
    return Command(intent, Slots(**slots), text, confidence=1)


def list_changes(reply):
    """The (before, after) exercise ids of each change on the reply's card."""
    return [
        tuple(change[side] and change[side]["exercise_id"] for side in ("before", "after"))
        for change in reply["proposal"]["comparison"]["changes"]
    ]


def list_planned_sets(phone):
    return [
        (session["id"], session["date"], exercise["exercise_id"], exercise["sets"])
        for session in phone.get("/plan")["sessions"]
        for exercise in session["exercises"]
    ]


class Chat:
    def __init__(self, phone):
        self.phone = phone

    def post(self, body, **fields):
        message = {"id": str(uuid.uuid4()), "body": body} | fields
        return self.phone.client.post("/coach/messages", json=message)

    def send(self, body, **fields):
        """Return the last reply."""
        return self.post(body, **fields).raise_for_status().json()["replies"][-1]

    def send_interpreted(self, *commands, guesses=(), body="A message"):
        """Return the replies to a message that the interpreter reads as `commands`."""
        interpretation = Interpretation(commands, guesses)
        target = "loadstar.coach.dialogue.turns.interpret_message"
        with mock.patch(target, return_value=interpretation):
            return self.post(body).raise_for_status().json()["replies"]

    def request(self, intent, *exercise_ids, **fields):
        """Return the reply to one command."""
        return self.send_interpreted(create_command(intent, *exercise_ids, **fields))[-1]

    def tap(self, message, label):
        assert label in message["quick_replies"]
        return self.send(label, quick_reply_message_id=message["id"])

    def approve(self, reply):
        assert self.phone.approve(reply["proposal"]) == "approved"

    def list_messages(self):
        return self.phone.get("/coach/messages")["messages"]

    def get_status(self, reply):
        message = next(item for item in self.list_messages() if item["id"] == reply["id"])
        return message["proposal"]["status"]

    def get_life_mode(self):
        """The earliest unfinished one, or None."""
        return next(iter(self.phone.get("/plan")["life_modes"]), None)

    def list_notes(self):
        return [item["text"] for item in self.phone.get("/memory")["items"]]
