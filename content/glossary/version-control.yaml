- id: version-control
  term: version control
  definition: A system that records every change to a set of files, so that any version can be compared or restored.
  lesson: commits-and-diffs
- id: git
  term: Git
  definition: The most widely used version control tool.
  lesson: commits-and-diffs
  clue: The tool that keeps most teams' code history
- id: repository
  term: repository
  definition: A project's files together with their whole history. Often shortened to repo.
  lesson: commits-and-diffs
- id: commit
  term: commit
  definition: A saved set of changes in a repository, with an author, a date and a message.
  lesson: commits-and-diffs
  clue: One saved step in the code's history
- id: diff
  term: diff
  definition: A view of the lines removed and added between two versions.
  lesson: commits-and-diffs
  clue: Shows lines removed and lines added
- id: hash
  term: hash
  definition: In Git, the unique name of a commit, calculated from its contents. The first seven characters are usually enough.
  lesson: commits-and-diffs
  clue: The letters and digits that name a commit
- id: branch
  term: branch
  definition: A separate line of commits, where a change is made without affecting the shared code.
  lesson: pull-requests
  clue: A separate line of work in Git
- id: merge
  term: merge
  definition: To bring the changes of one branch into another.
  lesson: pull-requests
  clue: To join one branch into another
- id: pull-request
  term: pull request
  definition: A proposal to merge a branch, where the team reviews and discusses the change. Also called a PR or merge request.
  lesson: pull-requests
- id: conflict
  term: conflict
  definition: A place where two branches changed the same lines differently, so that a person must decide what to keep.
  lesson: pull-requests
  clue: Two branches changed the same line
- id: revert
  term: revert
  definition: To undo a commit by adding a new commit with the opposite changes.
  lesson: pull-requests
  clue: To undo a commit with another commit
- id: hotfix
  term: hotfix
  definition: A small, urgent repair that is released outside the usual schedule.
  lesson: pull-requests
  clue: An urgent repair for the live product
- id: continuous-integration
  term: continuous integration
  definition: Merging small changes often, with a server that builds and tests each one automatically. Shortened to CI.
  lesson: ci-pipelines
- id: pipeline
  term: pipeline
  definition: The series of automatic jobs that checks and builds a change.
  lesson: ci-pipelines
  clue: The series of checks that each change passes
- id: job
  term: job
  definition: One piece of work in a pipeline, such as running the unit tests.
  lesson: ci-pipelines
  clue: One piece of work in a pipeline
- id: linter
  term: linter
  definition: A tool that looks for mistakes and style problems in code without running it.
  lesson: ci-pipelines
  clue: Checks code without running it
- id: artifact
  term: artifact
  definition: A file saved by a pipeline run, such as a build, a report or a screenshot.
  lesson: ci-pipelines
  clue: A file that a pipeline run leaves behind
- id: flaky
  term: flaky
  definition: Describes a test that sometimes passes and sometimes fails on the same code.
  lesson: ci-pipelines
  clue: Passes, then fails, on the same code
- id: automation
  term: automation
  definition: In testing, using programs to run checks and compare their results with the expected ones.
  lesson: ci-pipelines
