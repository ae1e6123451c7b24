id: version-control
title: Version control and CI
description: Git for testers, and red pipelines
order: 9
icon: git-branch
color: rose
sections:
  - title: Get the code to test
    snippets:
      - label: Switch to a branch and update it
        language: bash
        code: |
          git fetch
          git switch fix-coupon
          git pull
      - label: The commit that you are on
        language: bash
        code: git log --oneline -1
  - title: See what changed
    body: In a diff, a line with `-` was removed and a line with `+` was added. Look hardest at changed comparisons, numbers and deleted checks.
    snippets:
      - label: The files that this branch changes
        language: bash
        code: git diff --stat origin/main...HEAD
      - label: The latest commit, with its diff
        language: bash
        code: git show HEAD
      - label: Commits that add or remove a word
        language: bash
        code: git log --oneline -S NIGHT10
      - label: Branches that hold this commit
        language: bash
        code: git branch -a --contains HEAD
  - title: A failed pipeline
    body: |
      Open the **first** failed job, and find its first error. Then look at its artifacts.

      | You see | Suspect |
      | --- | --- |
      | Fails every time since one commit | That change |
      | Passes and fails on one commit | A flaky test, or a timing bug |
      | Fails before any test runs | The build or its setup |
      | Expects the old behavior | A test that needs updating |
  - title: What to automate
    body: Automate checks that are repeated often, stable, and have one clear answer. Keep new features, looks and exploring for people.
