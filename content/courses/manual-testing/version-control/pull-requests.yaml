id: pull-requests
title: Catch it before it's in
topic: Branches and pull requests
minutes: 10
brief:
  time: 01:10
  sender: developer
  message: Dele wants at most three of each sale product per basket, so that one person can't buy them all. Done. It's one number. Maren says you should see my pull request before it goes in. Shouldn't take you a minute.
steps:
  - id: pull-requests.branches
    kind: text
    title: A separate line of work
    body: |
      Unfinished work must not reach customers. So a developer starts a [branch](term:branch), a separate line of [commits](term:commit) in the [repository](term:repository). The shared branch is usually called `main`.

      | Branch | Holds |
      | --- | --- |
      | `main` | The team's accepted code |
      | `low-stock` | That code, plus a new warning |

      To [merge](term:merge) a branch is to bring its changes into another. Until then, `main` does not have them.

      Moonbasket's staging runs `main`. Each branch can also get its own temporary **preview** site. Before you test, check which branch and commit you are looking at.
  - id: pull-requests.proposal
    kind: image
    title: A change asks to come in
    body: |
      A [pull request](term:pull-request), or PR, proposes a merge and lets the team discuss it first. This one is in Gitea. GitHub looks much the same, and GitLab calls it a merge request.

      The marked line gives the direction, **from** `low-stock` **into** `main`. **Open** means that it has not been merged or closed.

      Read the description for what should happen, and for what the author did not try. Here, that is phones.

      Reviewers can comment, approve or request changes. A new commit on the branch updates the same PR, so earlier test results may no longer hold.
    image:
      file: pull-requests/description.webp
      alt: A pull request in Gitea titled Warn when stock is low. The marked line says that tomas wants to merge 1 commit from low-stock into main. The description says that pages show Almost gone when 1 to 3 are left, and that it was not tried on a phone.
  - id: pull-requests.files
    kind: image
    title: Read it as a tester
    body: |
      **Files Changed** shows the [diff](term:diff). Developers review how the code is written. You ask how it will behave:

      - Does it do **all** that was requested?
      - Does it do **only** that?
      - Which values sit on its edges?

      These lines suggest trying a stock of 0, 1, 3 and 4.

      A useful comment names what you ran, what you saw and what you expected. Write about the behavior, and never about the person.

      > On this branch's preview, a stock of 3 says “Almost gone”, but the words cover the price on a small phone. I expected to see both.
    image:
      file: pull-requests/files.webp
      alt: The Files Changed tab of the pull request. In stock.py, two marked green lines are added. If stock is 3 or less, return Almost gone.
  - id: pull-requests.conflicts
    kind: text
    title: When two branches disagree
    body: |
      Git combines most changes by itself. When two branches change the same lines differently, it stops with a [conflict](term:conflict), and marks both versions.

      ```text
      <<<<<<< HEAD
      PAGE_SIZE = 36
      =======
      PAGE_SIZE = 48
      >>>>>>> bigger-pages
      ```

      Above `=======` is the branch that you are on. Below it is the one coming in. A person must decide, and may lose part of either change. So test **both** changes afterward.

      No conflict means only that the text fitted together. The two changes can still behave badly together.
  - id: pull-requests.undo
    kind: text
    title: When a bad change gets in
    body: |
      A team has two quick ways to repair `main`.

      | Way | What it does |
      | --- | --- |
      | [Revert](term:revert) | Undoes an earlier commit |
      | [Hotfix](term:hotfix) | Adds a small, urgent repair |

      A revert is a **new** commit with the opposite diff. The history keeps both. It suits a change that the shop can do without for now, because the good parts of that commit go too.

      A hotfix is released without waiting for the next planned [release](term:release). Hurried changes break things easily, so it still needs a [retest](term:retest) and a [smoke](term:smoke) test.
  - id: pull-requests.where-to-test
    kind: task
    task:
      type: single
      prompt: Tomas's PR, from `sale-limit` into `main`, is open. Where can you try the new limit?
      options:
        - id: preview-built
          text: On the preview built from `sale-limit`
          correct: true
          explanation: Only that branch holds the change so far.
        - id: staging-which
          text: On staging, which is built from `main`
          explanation: An open PR has not been merged, so you would test the old code.
        - id: production-very
          text: On production, with a very small order
          explanation: The change is even further from production.
        - id: nowhere-until
          text: Nowhere, until the PR has been merged
          explanation: A branch can be built and tested first. That is the cheapest time to find a bug.
      hints:
        - What does “open” say about the merge?
        - Work out which branch holds the new commit.
        - Choose a site that runs that branch.
      explanation: Test a pull request on a build of its own branch.
  - id: pull-requests.predict
    kind: task
    task:
      type: typed
      prompt: Dele wants a limit of 3 on **sale** products, and the usual 10 on others. With this change, how many Camp lanterns can a customer add?
      evidence: |
        The Camp lantern is **not** on sale, and 25 are in stock. `min` picks the smaller of two numbers.

        ```diff
         def get_limit(product):
        -    return min(10, product.stock)
        +    return min(3, product.stock)
        ```
      accepted: ["3", "three", "3 lanterns", "three lanterns"]
      mistakes:
        - answers: ["10", "ten"]
          explanation: That is what should happen. Does the new line ask whether the product is on sale?
        - answers: ["25"]
          explanation: "`min` picks the smaller number."
      hints:
        - Follow the code, and not the description.
        - Use the line with a plus.
        - Put 25 in place of the stock.
      explanation: The code never checks for the sale, so the new limit applies to every product.
  - id: pull-requests.comment
    kind: task
    task:
      type: single
      prompt: The preview confirms it. Which comment helps Tomas most?
      options:
        - id: preview-refuses
          text: The preview refuses 4 Camp lanterns, which are not on sale. I expected up to 10.
          correct: true
          explanation: It gives the place, the example, the actual result and the expected one.
        - id: limit-wrong
          text: The limit is wrong on the preview. Please read Dele's request again, more carefully.
          explanation: It blames him, and gives him nothing to reproduce.
        - id: preview-refuses-4
          text: The preview refuses 4 of a sale product, as requested. I approve of merging this.
          explanation: That is true, but it leaves out the harm to other products.
        - id: something-seems
          text: Something seems strange about quantities on the preview. Could you check?
          explanation: He would have to find the problem again.
      hints:
        - Tomas should be able to see the problem without asking you anything.
        - Look for a specific example.
        - It needs both what happened and what should happen.
      explanation: A review comment is a small bug report.
  - id: pull-requests.finish
    kind: task
    task:
      type: order
      prompt: Moonbasket merges only what a tester has approved. Order the rest of this PR's life.
      items:
        - id: tomas-adds
          text: Tomas adds a correcting commit to the branch
          explanation: Your comment is answered with a new commit in the same PR.
        - id: test-updated
          text: You test the updated preview
          explanation: The old results belong to the old commit.
        - id: approve-pull
          text: You approve the pull request
          explanation: Approval follows a passing test.
        - id: branch-merged
          text: The branch is merged into `main`
          explanation: The team's rule puts this after approval.
        - id: check-limit
          text: You check the limit on staging
          explanation: Staging runs `main`, so it gets the change only after the merge.
      hints:
        - Nothing new can be tested until the code changes.
        - One site runs the branch, and the other runs the shared code.
        - Your approval separates the two rounds of testing.
      explanation: Correct, test, approve, merge, and then check the combined result.
  - id: pull-requests.after-conflict
    kind: task
    task:
      type: multi
      prompt: The merge had a conflict in the limit rule, which Tomas resolved by hand. Which two checks does that call for most?
      evidence: Another branch had just changed the same line, so that a basket may hold only one free gift.
      options:
        - id: fourth-sale
          text: A fourth sale product of one kind is refused
          correct: true
          explanation: Tomas's own change could have been lost in the conflict.
        - id: second-free
          text: A second free gift is refused
          correct: true
          explanation: The other branch's change could have been lost too.
        - id: branch-old
          text: The branch's old preview still passes
          explanation: It does not contain the combined code.
        - id: help-page
          text: The help page has no spelling mistakes
          explanation: Neither change touches it.
      hints:
        - A person chose what to keep from two versions.
        - Either side could have been damaged.
        - Check one behavior from each branch, on the combined code.
      explanation: After a conflict, test both of the changes that met.
resolution:
  time: 01:48
  title: A bug that never reached main
  body: Tomas had changed the limit for the whole shop. Now the rule checks for the sale, and both changes survive the merge. You can read a pull request, test the right branch, and write a comment that gets a fix.
cards:
  - id: pull-requests.card-branch
    front: What is a branch for?
    back: Working on a change without affecting the shared code.
  - id: pull-requests.card-pr
    front: What is a pull request?
    back: A proposal to merge a branch, which the team can review first.
  - id: pull-requests.card-conflict
    front: What do you test after a conflict is resolved?
    back: Both of the changes that met, on the merged code.
  - id: pull-requests.card-revert
    front: How does a revert undo a commit?
    back: It adds a new commit with the opposite changes.
  - id: pull-requests.card-hotfix
    front: What is a hotfix?
    back: A small, urgent repair, released outside the usual schedule.
questions:
  - id: pull-requests.question-new-commit
    prompt: You tested a pull request and it passed. Then its author adds another commit. What now?
    options:
      - id: read-new
        text: Read the new diff, and test what it affects
        correct: true
        explanation: Your results describe the code before that commit.
      - id: keep-approval
        text: Keep your approval, since it is the same PR
        explanation: The PR is the same, but its code is not.
      - id: ask-second
        text: Ask for a second PR, since this one is closed
        explanation: Adding a commit updates an open PR.
      - id: test-production
        text: Test on production after the next release
        explanation: By then, customers would meet any new bug first.
  - id: pull-requests.question-direction
    prompt: A PR says “merge from `gift-wrap` into `main`”. What changes when it is merged?
    options:
      - id: main-gains
        text: "`main` gains the gift wrap changes"
        correct: true
        explanation: The branch after “into” receives the changes.
      - id: gift-wrap
        text: "`gift-wrap` gains the changes of `main`"
        explanation: That is the opposite direction.
      - id: main-erased
        text: "`main` is erased and replaced by `gift-wrap`"
        explanation: A merge combines both lines of work.
      - id: customers-get
        text: Customers get gift wrap at once
        explanation: That takes a deploy, which is a separate step.
  - id: pull-requests.question-clean-merge
    prompt: Two branches merge without a conflict. What does that prove?
    options:
      - id: git-could
        text: Git could combine their text
        correct: true
        explanation: Git compares lines, and knows nothing about behavior.
      - id: two-features
        text: The two features work together
        explanation: Changes in different files can still break each other.
      - id: both-branches
        text: Both branches were reviewed
        explanation: Git can merge code that nobody has read.
      - id: they-changed
        text: They changed different files
        explanation: Distant lines of one file also merge cleanly.
  - id: pull-requests.question-undo
    prompt: A new animation, added in one commit, breaks checkout. Nobody knows why yet, and the shop does not need it. What is the quickest safe repair?
    options:
      - id: revert-commit
        text: Revert that commit, and check the checkout
        correct: true
        explanation: The shop returns to code that worked, and the cause can be studied calmly.
      - id: guess-hotfix
        text: Guess at a hotfix, and release it untested
        explanation: A hurried guess can add a second bug.
      - id: delete-branch
        text: Delete the branch that the commit came from
        explanation: The commit is already in `main`, and stays there.
      - id: close-pull
        text: Close the pull request that added it
        explanation: It was already merged. Its changes stay.
  - id: pull-requests.question-markers
    prompt: A file contains lines of `<<<<<<<`, `=======` and `>>>>>>>`. What are they?
    options:
      - id: marks-unresolved
        text: The marks of an unresolved conflict
        correct: true
        explanation: They surround the two versions that Git could not combine.
      - id: comments-code
        text: The comments of a code reviewer
        explanation: Comments stay in the pull request, outside the file.
      - id: lines-revert
        text: The lines that a revert has removed
        explanation: A finished revert leaves no marks in the file.
      - id: signs-added
        text: The signs of added and removed lines
        explanation: A diff uses plus and minus.
