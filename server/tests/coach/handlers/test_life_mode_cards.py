TRIP_WITH_DUMBBELLS = "in Lisbon till Saturday, only dumbbells"


def test_equipment_that_a_substitute_uses_gets_no_swap_hint(create_chat):
    chat = create_chat(equipment=[])

    reply = chat.send(TRIP_WITH_DUMBBELLS)

    assert "with dumbbells" in reply["body"]
    assert "swap an exercise" not in reply["body"]


def test_equipment_that_no_exercise_uses_gets_a_swap_hint(create_chat):
    chat = create_chat(equipment=["bands"])

    reply = chat.send("in Lisbon till Saturday, only dumbbells and bands")

    assert "To use dumbbells while you’re there, swap an exercise." in reply["body"]
