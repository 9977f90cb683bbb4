# A message is unread until its recipient sends a later one, unless it has isRead.
- place: Narenj Kitchen
  member: member
  messages:
    - sender: member
      daysAgo: 0.06
      body: Hello! Do you have a table for six on Thursday evening?
    - sender: owner
      daysAgo: 0.058
      body: We do. Inside or in the courtyard?

- place: Barg Books
  member: member
  messages:
    - sender: member
      daysAgo: 3.1
      body: Do you have Savushun in English? It is a gift.
    - sender: azadeh
      daysAgo: 3.08
      body: Not on the shelf, but we can get it in two days. Shall I order it?
    - sender: member
      daysAgo: 3.07
      body: Yes, please!
    - sender: azadeh
      daysAgo: 0.9
      body: Your book has arrived.
    - sender: azadeh
      daysAgo: 0.899
      body: It is wrapped and waiting at the counter under your name.

- place: Alborz Fitness
  member: member
  messages:
    - sender: member
      daysAgo: 12
      body: Can I pause my membership while I am away for two weeks?
    - sender: saeed
      daysAgo: 11.98
      body: Of course, for up to a month each year. Just tell the front desk your dates.
      isRead: true

- place: Narenj Kitchen
  member: shirin
  messages:
    - sender: shirin
      daysAgo: 0.02
      body: سلام، وقت بخیر. برای مهمانی بیست‌نفره ته‌چین سفارش می‌گیرید؟

- place: Narenj Kitchen
  member: maryam
  messages:
    - sender: maryam
      daysAgo: 21
      body: My sister does not eat meat. Could you make one of the stews without it tomorrow?
    - sender: owner
      daysAgo: 20.98
      body: Gladly. Gheymeh with eggplant works best.
    - sender: maryam
      daysAgo: 20.97
      body: Perfect, thank you. We will come at one.
      isRead: true

- place: Cafe Panjereh
  member: nima
  messages:
    - sender: nima
      daysAgo: 1.4
      body: I can get you fifty five-star reviews by next week. Cash only.
      reports:
        - reporter: parisa
          reason: He is selling fake reviews.
