async def get_portfolio_html(learner):
    return (await learner.get_json("/portfolio"))["html"]


async def test_portfolio_lists_test_cases(learner):
    await learner.put_test_case()

    assert "Coupon at the minimum" in await get_portfolio_html(learner)


async def test_portfolio_omits_unconfirmed_reports(learner):
    await learner.submit_report()

    assert "headlamp" not in await get_portfolio_html(learner)


async def test_portfolio_omits_other_accounts_work(learner, other_learner):
    await other_learner.confirm_last_unit_defect()

    assert "headlamp" not in await get_portfolio_html(learner)


async def test_markup_in_report_stays_text(learner):
    await learner.confirm_last_unit_defect(environment="<b>Phone</b>")

    assert "&lt;b&gt;Phone&lt;/b&gt;" in await get_portfolio_html(learner)
