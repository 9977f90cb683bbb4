# An entry stays in the queue unless it has isApproved or a rejectionReason.
- place: Sibil Barber
  member: babak
  daysAgo: 6
  kind: phone
  phone: 021 5550 0190
  isApproved: true

- place: Aftab Barbari
  member: omid
  daysAgo: 1.6
  kind: hours
  hours: Sa-Th 06:00-10:00,16:00-20:00
  note: ساعت کار را از خود شاطر پرسیدم.

- place: Reyhan Pasta
  member: niloofar
  daysAgo: 0.8
  kind: phone
  phone: 021 5550 0191
  note: The new number is printed on their receipts.

- place: Sanieh Watch Repair
  member: leila
  daysAgo: 0.2
  kind: closed
  note: The shutter has been down for a month, with a for-rent sign on it.
