async def test_hints_are_revealed_one_at_a_time(learner):
    await learner.client.post("/v1/practice/scenarios/shop-limits/hints")

    assert await learner.get_json("/scenarios/shop-limits/hints") == {
        "revealed": ["What is the smallest subtotal that should get the discount?"],
        "remainingCount": 11,
    }


async def test_confirmed_defect_has_no_hints(learner):
    await learner.confirm_last_unit_defect()

    assert (await learner.get_json("/scenarios/shop-limits/hints"))["remainingCount"] == 10
