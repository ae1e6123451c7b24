id: first-shift
title: Your first shift
order: 1
lessons: [what-testers-do]
