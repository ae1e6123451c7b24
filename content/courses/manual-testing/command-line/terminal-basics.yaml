id: terminal-basics
title: A window with no buttons
topic: Moving around and reading files
minutes: 10
brief:
  time: 00:35
  sender: developer
  message: The dashboards are down, and so is the settings page. And staging charges delivery on an $80 basket. I'm busy with the dashboards, so here's a terminal on the staging server. Find the delivery settings and read them. Don't worry, it's only typing.
steps:
  - id: terminal-basics.type-and-read
    kind: image
    title: You type, it answers
    body: |
      Servers rarely have buttons. You reach them through a [terminal](term:terminal), a window for text. Inside it, a program called the [shell](term:shell) runs each [command](term:command) when you press Enter.

      The `$` is the **prompt**. It means “ready”, and you do not type it.

      | Command | Does |
      | --- | --- |
      | `pwd` | Prints where you are |
      | `ls` | Lists what is there |
      | `cat` | Prints a file |

      In `cat notes.txt`, the word after the space is an [argument](term:argument), the thing to work on.

      To practice, open Terminal on a Mac or Linux computer. On Windows, Git Bash understands these commands.
    image:
      file: terminal-basics/first-commands.webp
      alt: A terminal with three commands. The marked pwd prints /home/tester. Then ls prints notes.txt and shop, and cat notes.txt prints Look, but change nothing. Tomas.
  - id: terminal-basics.moving
    kind: image
    title: You are always somewhere
    body: |
      A folder is called a [directory](term:directory) here. The shell is always inside one, and `cd` changes which.

      | Command | Goes |
      | --- | --- |
      | `cd shop` | Into `shop` |
      | `cd ..` | Up one level |
      | `cd ~` | To your home directory |

      A successful `cd` prints nothing. In a terminal, silence usually means that it worked.

      `ls -F` puts a `/` after each directory, so you can tell them from files.

      Two keys save typing. **Tab** completes a name that you have started, and the **up arrow** brings back your last command.
    image:
      file: terminal-basics/moving.webp
      alt: A terminal session. After cd shop and cd config, pwd prints /home/tester/shop/config. In the marked part, cd followed by two dots moves up, and pwd prints /home/tester/shop.
  - id: terminal-basics.paths
    kind: text
    title: A file's address
    body: |
      A [path](term:path) lists the directories on the way to a file, with `/` between them.

      An **absolute** path starts with `/`, the very top, and works from anywhere. A **relative** path starts from where you are.

      These all name `/home/tester/shop/build.txt`.

      | You are in | Relative path |
      | --- | --- |
      | `tester` | `shop/build.txt` |
      | `shop` | `build.txt` |
      | `logs`, inside `shop` | `../build.txt` |

      You can give `cat` or `ls` a path without moving there. In a bug report, use the absolute path, because the reader may be somewhere else.
  - id: terminal-basics.errors
    kind: text
    title: Errors say what is wrong
    body: |
      ```text
      $ cd Config
      bash: cd: Config: No such file or directory
      $ cat config
      cat: config: Is a directory
      ```

      On Linux, capitals matter: `Config` and `config` are different names. And `cat` reads files, so use `ls` for a directory.

      When a name is not found, run `pwd` and `ls`. Often you are not where you thought.

      Spaces separate arguments. Put quotes around a name that has one, as in `cat "sale notes.txt"`.
  - id: terminal-basics.safety
    kind: text
    title: Look without touching
    body: |
      `pwd`, `ls`, `cd` and `cat` change no files. Neither does `less`, which shows a long file one screen at a time. Press **Space** for more, and **q** to leave.

      Others deserve care.

      | Command | Does |
      | --- | --- |
      | `rm` | Deletes, with no undo |
      | `mv` | Moves or renames |
      | `sudo` | Runs with full rights |

      Never paste a command that you do not understand, and check which server you are on first.

      If a command keeps running and the prompt does not return, **Ctrl+C** usually stops it.
  - id: terminal-basics.pick-command
    kind: task
    task:
      type: match
      prompt: You sit down at Tomas's terminal. Match each of your questions with a command.
      pairs:
        - id: which-directory
          left: Which directory did he leave me in?
          right: "`pwd`"
          explanation: It prints the path of the present directory.
        - id: there-settings
          left: Is there a settings file here?
          right: "`ls`"
          explanation: It lists names, without opening anything.
        - id: what-does
          left: What does this three-line file say?
          right: "`cat`"
          explanation: It prints the whole file at once.
        - id: how-do
          left: How do I read 5,000 lines, page by page?
          right: "`less`"
          explanation: It shows one screen at a time.
      hints:
        - Two questions are about places, and two are about what is inside a file.
        - One command prints a location, and another prints names.
        - The size of the file separates the last two.
      explanation: Find where you are, see what is there, and then read.
  - id: terminal-basics.follow-moves
    kind: task
    task:
      type: typed
      is_code: true
      prompt: You start in `/home/tester` and run these commands. What does `pwd` print?
      evidence: |
        ```bash
        cd shop/logs
        cd ..
        cd config
        pwd
        ```
      accepted: ["/home/tester/shop/config", "/home/tester/shop/config/"]
      mistakes:
        - answers: ["/home/tester/shop/logs/config"]
          explanation: "`cd ..` took you out of `logs` first."
        - answers: ["/home/tester/config"]
          explanation: "`cd ..` goes up one level. It does not undo the whole previous command."
        - answers: ["config", "shop/config", "home/tester/shop/config"]
          explanation: "`pwd` prints the absolute path, starting with a slash."
      hints:
        - Write down your location after each line.
        - The first command goes down two levels.
        - Two dots remove only the last part of the path.
      explanation: You went down into `shop/logs`, up to `shop`, and down into `config`.
  - id: terminal-basics.explain-error
    kind: task
    task:
      type: single
      prompt: Later, you try to read the file and get an error. What went wrong?
      evidence: |
        The file is `/home/tester/shop/config/delivery.conf`.

        ```text
        $ pwd
        /home/tester
        $ cat delivery.conf
        cat: delivery.conf: No such file or directory
        ```
      options:
        - id: cat-looked
          text: "`cat` looked only in the directory you are in"
          correct: true
          explanation: A bare name is a relative path, and you are two levels above the file.
        - id: someone-deleted
          text: Someone has deleted the file from the server
          explanation: The message says only that it is not at the path that you gave.
        - id: cat-can
          text: "`cat` can open only names that end in `.txt`"
          explanation: It prints any file, whatever its name.
        - id: do-not
          text: You do not have permission to read the file
          explanation: That message would say “Permission denied”.
      hints:
        - Compare your location with the file's.
        - The argument does not start with a slash.
        - Where does a relative path begin?
      explanation: Commands do not search for a file. Move there, or give its path.
  - id: terminal-basics.reach-file
    kind: task
    task:
      type: multi
      prompt: You are in `/home/tester/shop/logs`. Which two commands print `/home/tester/shop/config/delivery.conf`?
      evidence: Your home directory is `/home/tester`.
      options:
        - id: cat-config
          text: "`cat ../config/delivery.conf`"
          correct: true
          explanation: It goes up to `shop`, then down into `config`.
        - id: cat-shop
          text: "`cat ~/shop/config/delivery.conf`"
          correct: true
          explanation: "`~` stands for your home, `/home/tester`, wherever you are."
        - id: cat-config-delivery
          text: "`cat config/delivery.conf`"
          explanation: That looks for `config` inside `logs`.
        - id: cat-config-delivery-conf
          text: "`cat /config/delivery.conf`"
          explanation: The first slash starts at the very top of the server.
        - id: cd-config
          text: "`cd ../config/delivery.conf`"
          explanation: "`cd` enters directories. It cannot open a file."
      hints:
        - For each path, decide where it starts.
        - "`~` is short for your home directory."
        - "`logs` and `config` are side by side, inside `shop`."
      explanation: A path can start from where you are, from your home or from the top.
  - id: terminal-basics.read-settings
    kind: task
    task:
      type: gap
      prompt: Here is the file. Delivery should cost $5, or $12 for express, and be free from $75.
      evidence: |
        ```text
        $ cat delivery.conf
        standard_cents=500
        express_cents=1200
        free_from_cents=75000
        ```
      text: Staging gives free delivery from {{dollars}} dollars. The number in the file should be {{cents}}.
      gaps:
        - id: dollars
          accepted: ["750", "$750", "750.00", "$750.00"]
          explanation: 75000 cents is $750.
          mistakes:
            - answers: ["75", "$75"]
              explanation: That is the rule. Divide the file's number by 100.
            - answers: ["75000"]
              explanation: That is in cents.
        - id: cents
          accepted: ["7500", "7500 cents"]
          explanation: $75 is 7500 cents.
          mistakes:
            - answers: ["75"]
              explanation: The setting is in cents, so that would be 75 cents.
      hints:
        - The names tell you the unit.
        - Two settings agree with the rules.
        - There are 100 cents in a dollar.
      explanation: One extra zero made the threshold ten times too high.
resolution:
  time: 00:58
  title: One zero too many
  body: You send Tomas the file's absolute path and the wrong line. He removes the zero, and the $80 basket travels free. You can now find your way around a server and read its files without changing anything.
cards:
  - id: terminal-basics.card-pwd
    front: Which command prints the directory that you are in?
    back: "`pwd`"
  - id: terminal-basics.card-up
    front: What does `..` mean in a path?
    back: The directory one level up.
  - id: terminal-basics.card-absolute
    front: How do you recognize an absolute path?
    back: It starts with `/`.
  - id: terminal-basics.card-less
    front: How do you leave `less`?
    back: Press q.
  - id: terminal-basics.card-stop
    front: Which keys stop a running command?
    back: Ctrl+C.
questions:
  - id: terminal-basics.question-silence
    prompt: You run `cd logs`, and only a new prompt appears. What happened?
    options:
      - id: worked-now
        text: It worked, and you are now in `logs`
        correct: true
        explanation: "`cd` prints nothing when it succeeds."
      - id: worked-logs
        text: It worked, and `logs` is empty
        explanation: "`cd` does not list files. `ls` would tell you."
      - id: failed-logs
        text: It failed, as `logs` does not exist
        explanation: That would print an error.
      - id: still-running
        text: It is still running, so you should wait
        explanation: The prompt returns when a command has finished.
  - id: terminal-basics.question-spaces
    prompt: Which command prints the file named `test plan.txt`?
    options:
      - id: cat-test
        text: "`cat \"test plan.txt\"`"
        correct: true
        explanation: Quotes make the name one argument.
      - id: cat-test-plan
        text: "`cat test plan.txt`"
        explanation: That asks for two files, `test` and `plan.txt`.
      - id: cat-test-plan-txt
        text: "`cat test/plan.txt`"
        explanation: That looks inside a directory named `test`.
      - id: cat-test-plan-txt-4
        text: "`\"cat test plan.txt\"`"
        explanation: The shell would look for a command with that whole name.
  - id: terminal-basics.question-up-twice
    prompt: You are in `/var/log/shop` and run `cd ../..`. Where are you now?
    options:
      - id: var
        text: "`/var`"
        correct: true
        explanation: Each `..` goes up one level.
      - id: var-log
        text: "`/var/log`"
        explanation: That is only one level up.
      - id: symbol
        text: "`/`"
        explanation: That would take three.
      - id: var-log-shop
        text: "`/var/log/shop`"
        explanation: The second `..` goes further up. It does not undo the first.
  - id: terminal-basics.question-danger
    prompt: You may look at a server, but must change nothing. Which command breaks that rule?
    options:
      - id: rm-old
        text: "`rm old.log`"
        correct: true
        explanation: It deletes the file.
      - id: cat-old
        text: "`cat old.log`"
        explanation: It only prints the file.
      - id: less-old
        text: "`less old.log`"
        explanation: It only shows the file, page by page.
      - id: cd-var
        text: "`cd /var/log`"
        explanation: It changes where you are, and no file.
  - id: terminal-basics.question-capitals
    prompt: On Linux, `ls` shows `Report.txt`, but `cat report.txt` says “No such file or directory”. Why?
    options:
      - id: first-letter
        text: The first letter must be a capital
        correct: true
        explanation: Linux treats the two spellings as different names.
      - id: file-nothing
        text: The file has nothing written in it
        explanation: An empty file prints nothing, without an error.
      - id: name-needs
        text: The name needs a slash before it
        explanation: That would look at the top of the server.
      - id: file-must
        text: The file must be opened with `cd` first
        explanation: "`cd` is for directories."
