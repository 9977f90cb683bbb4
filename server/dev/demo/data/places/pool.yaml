- name: استخر صدف
  nameEn: Sadaf Pool
  category: pool
  location: { lat: 35.7394, lng: 51.4062 }
  address: 190 Asadabadi St
  phone: 021 5550 0139
  hours: Mo-Su 07:00-14:00,15:00-23:00
  reviews:
    - author: reza
      rating: 5
      daysAgo: 3.9
      text: Clear water and two lanes kept for serious swimmers.
      photos: [lap-pool]
    - author: leila
      rating: 4
      daysAgo: 14.4
      text: Women’s sessions are in the morning. The lockers could use some paint.

- name: استخر روباز چنار
  nameEn: Chenar Garden Pool
  category: pool
  location: { lat: 35.7402, lng: 51.4149 }
  address: 31 Alvand St
  phone: 021 5550 0140
  hours: Mo-Su 09:00-19:00
  owner: hamid
  photos: [garden-pool]
  reviews:
    - author: sara
      rating: 4
      daysAgo: 55.2
      text: Heated, and shaded by old plane trees. Sunbeds go quickly.
      photos: [garden-pool]

- name: استخر آبان
  nameEn: Aban Pool
  category: pool
  location: { lat: 35.7161, lng: 51.4157 }
  address: خیابان آبان شمالی، پلاک ۴۵
  phone: 021 5550 0141
  hours: Sa-Th 06:30-22:00
  owner: behrouz
  photos: [lap-pool]
  reviews:
    - author: omid
      rating: 3
      daysAgo: 41.4
      text: آبش تمیز است اما سانس‌های عصر خیلی شلوغ می‌شود.
