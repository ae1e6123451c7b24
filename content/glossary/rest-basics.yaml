- id: client
  term: client
  definition: A program that asks a server for something, such as a phone app or a web browser.
  lesson: rest-resources
  clue: The program that does the asking
- id: server
  term: server
  definition: A program that waits for requests and answers them. The word also means the computer it runs on.
  lesson: rest-resources
  clue: The program that waits and answers
- id: request
  term: request
  definition: A message from a client that asks a server to do one thing.
  lesson: rest-resources
  clue: The message that a client sends
- id: response
  term: response
  definition: The server's answer to one request.
  lesson: rest-resources
  clue: What the server sends back
- id: api
  term: API
  definition: Application programming interface. The requests that a program accepts from other programs, and the answers it promises.
  lesson: rest-resources
  clue: The menu that one program offers to others
- id: http
  term: HTTP
  definition: The web's rules for writing requests and responses. HTTPS is the same, sent over an encrypted connection.
  lesson: rest-resources
  clue: The web's rules for asking and answering
- id: rest
  term: REST
  definition: A style of API in which each thing has its own address, and a few standard methods act on all of them.
  lesson: rest-resources
  clue: An API style that sounds like a break
- id: resource
  term: resource
  definition: A thing that an API gives an address to, such as one order or the list of all products.
  lesson: rest-resources
  clue: A thing with its own address in an API
- id: method
  term: method
  definition: The first word of an HTTP request, such as GET or DELETE. It says what to do with the resource.
  lesson: rest-resources
  clue: GET or POST, for example
- id: status-code
  term: status code
  definition: The three-digit number in an HTTP response that says how the request ended, such as 200 or 404.
  lesson: rest-status-codes
- id: header
  term: header
  definition: A line with a name and a value that gives extra information about a request or a response.
  lesson: rest-status-codes
  clue: Content-Type or Location, for example
- id: body
  term: body
  definition: The data that a request or response carries after its headers. Some messages have none.
  lesson: rest-status-codes
  clue: The part of a message after the empty line
- id: json
  term: JSON
  definition: A text format for data, made of names and values. Most REST APIs use it for bodies.
  lesson: rest-status-codes
  clue: A data format with curly braces and quoted names
- id: endpoint
  term: endpoint
  definition: One operation of an API, usually named by its method and path, such as POST /v1/orders.
  lesson: rest-status-codes
  clue: A method and a path that an API answers
- id: payload
  term: payload
  definition: A common name for the data sent in the body of a request or response.
  lesson: rest-validation
  clue: The cargo of a request
- id: string
  term: string
  definition: A value that is text. JSON writes it in double quotes, even when it holds only digits.
  lesson: rest-validation
  clue: A text value in double quotes
- id: integer
  term: integer
  definition: A whole number, such as 3, 0 or -2.
  lesson: rest-validation
  clue: A number with no fraction
- id: boolean
  term: boolean
  definition: A value that is either true or false.
  lesson: rest-validation
  clue: Either true or false
- id: validation
  term: validation
  definition: Checking incoming data against the rules, and refusing data that breaks them.
  lesson: rest-validation
