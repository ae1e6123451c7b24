- id: terminal
  term: terminal
  definition: A window in which you type commands and read their results as text.
  lesson: terminal-basics
  clue: The window where you type commands
- id: shell
  term: shell
  definition: The program inside a terminal that reads your commands and runs them. Bash and zsh are shells.
  lesson: terminal-basics
  clue: Bash is one, and it runs what you type
- id: command
  term: command
  definition: An instruction typed into a shell, starting with the name of a program.
  lesson: terminal-basics
  clue: An instruction typed at the prompt
- id: argument
  term: argument
  definition: A value written after a command's name, such as the file to work on.
  lesson: terminal-basics
  clue: The file name in “cat notes.txt”
- id: directory
  term: directory
  definition: A folder, which holds files and other directories.
  lesson: terminal-basics
  clue: The terminal's word for a folder
- id: path
  term: path
  definition: The address of a file or directory, with slashes between the names on the way to it.
  lesson: terminal-basics
  clue: A file's address, with slashes
- id: grep
  term: grep
  definition: A command that prints the lines of a file that match a pattern.
  lesson: grep-and-pipes
  clue: The command that finds matching lines
- id: pattern
  term: pattern
  definition: The text, or description of text, that a search looks for.
  lesson: grep-and-pipes
  clue: What you ask grep to look for
- id: output
  term: output
  definition: What a command or program prints or produces.
  lesson: grep-and-pipes
  clue: What a command prints
- id: regex
  term: regex
  definition: A regular expression, which is a search pattern in which some signs have special meanings, such as ^ for the start of a line.
  lesson: grep-and-pipes
  clue: A search pattern with special signs
- id: tail
  term: tail
  definition: A command that prints the last lines of a file. With -f, it keeps printing new ones.
  lesson: grep-and-pipes
  clue: The command that shows a file's end
- id: pipe
  term: pipe
  definition: The sign |, which sends one command's output into the next command.
  lesson: grep-and-pipes
  clue: The upright bar that joins two commands
- id: curl
  term: curl
  definition: A command that sends a request to an address and prints the response.
  lesson: curl-requests
  clue: The command that sends web requests
- id: localhost
  term: localhost
  definition: A name that every computer uses for itself.
  lesson: curl-requests
  clue: A computer's name for itself
- id: port
  term: port
  definition: A number that picks one program on a computer, written after a colon in an address.
  lesson: curl-requests
  clue: The number after the colon in an address
- id: flag
  term: flag
  definition: An option of a command, written with one or two dashes, such as -i.
  lesson: curl-requests
  clue: A command's option, after a dash
- id: verbose
  term: verbose
  definition: Describes output with extra detail. In curl, -v shows the connection, the request's headers and the response's.
  lesson: curl-requests
  clue: With extra detail, as -v asks
- id: exit-code
  term: exit code
  definition: The number that a command ends with. Zero means success, and other numbers name a kind of failure.
  lesson: curl-requests
