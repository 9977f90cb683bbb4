# An entry stays in the queue unless it has isApproved or a rejectionReason.
- place: Termeh Tea House
  member: behrouz
  daysAgo: 14
  note: مدیر چایخانه هستم و جواز کسب به نام خودم است.
  isApproved: true

- place: Golchin Fruit
  member: nima
  daysAgo: 8
  note: This is my cousin’s shop and I look after its advertising.
  rejectionReason: We called the shop and the owner did not confirm the request.

- place: Kaghaz Cafe
  member: pouya
  daysAgo: 1.3
  note: My sister and I run this cafe. Call the listed number any afternoon and ask for Pouya.

- place: Khandan Nuts
  member: tara
  daysAgo: 0.3
  note: این مغازه خانوادگی ماست. برای تأیید با تلفن مغازه تماس بگیرید.
