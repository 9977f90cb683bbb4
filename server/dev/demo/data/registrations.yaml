# An entry stays in the queue unless it has isApproved or a rejectionReason.
- name: آش و حلیم سپیده
  nameEn: Sepideh Halim
  category: restaurant
  location: { lat: 35.7301, lng: 51.4192 }
  address: خیابان بهشتی، پلاک ۴۱۰
  phone: 021 5550 0175
  hours: Mo-Su 04:30-11:00
  owner: reza
  photos: [ash-reshteh]
  menu:
    - name: حلیم بوقلمون
      price: 1900000
    - name: آش رشته
      price: 1400000
  daysAgo: 9
  isApproved: true

- name: کترینگ نارنج
  nameEn: Narenj Catering
  category: restaurant
  location: { lat: 35.7341, lng: 51.4011 }
  address: Jahan Ara St
  phone: 021 5550 0176
  owner: owner
  daysAgo: 5
  rejectionReason: The address has no building number. Please add it and submit again.

- name: کافه دوچرخه
  nameEn: Cafe Docharkheh
  category: cafe
  location: { lat: 35.73072, lng: 51.40432 }
  address: 42 Asadabadi St
  phone: 021 5550 0177
  hours: Sa-Th 08:00-22:00
  owner: kian
  photos: [cafe-front]
  daysAgo: 0.21

- name: سالن مهتاب
  nameEn: Mahtab Salon
  category: salon
  location: { lat: 35.7238, lng: 51.4004 }
  address: 16 Kaj St
  phone: 021 5550 0178
  hours: Sa-Th 09:30-19:00
  owner: yasaman
  photos: [salon]
  daysAgo: 0.13

- name: شیرینی نارنج
  nameEn: Narenj Sweets
  category: bakery
  location: { lat: 35.7281, lng: 51.4097 }
  address: 9 Mehram St
  phone: 021 5550 0179
  hours: Mo-Su 09:00-21:00
  owner: owner
  photos: [pastry-shelves]
  daysAgo: 0.09

- name: تعمیرات موبایل امید
  nameEn: Omid Phone Repair
  category: repair
  location: { lat: 35.7215, lng: 51.4221 }
  address: خیابان قائم‌مقام، پلاک ۵۲
  phone: 021 5550 0180
  hours: Sa-Th 10:00-14:00,16:00-21:00
  owner: omid
  daysAgo: 0.045

- name: استخر موج
  nameEn: Moj Pool
  category: pool
  location: { lat: 35.7336, lng: 51.4135 }
  address: 3 Saeei 1st Lane
  phone: 021 5550 0181
  hours: Mo-Su 07:00-23:00
  owner: hamid
  photos: [lap-pool]
  daysAgo: 0.014
