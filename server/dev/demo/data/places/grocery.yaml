- name: میوه گلچین
  nameEn: Golchin Fruit
  category: grocery
  location: { lat: 35.7297, lng: 51.4089 }
  address: 21 Mehram St
  phone: 021 5550 0124
  hours: Mo-Su 08:00-22:30
  reviews:
    - author: maryam
      rating: 5
      daysAgo: 5.1
      text: They let you pick your own fruit, and the herbs come cleaned and chopped.
      photos: [fruit-stall]
    - author: sara
      rating: 4
      daysAgo: 25.4
      text: The best pomegranates nearby. A little dearer than the municipal market.
      photos: [fruit-stall]

- name: سوپرمارکت همسایه
  nameEn: Hamsayeh Market
  category: grocery
  location: { lat: 35.7358, lng: 51.4072 }
  address: 140 Ebn-e Sina St
  phone: 021 5550 0125
  hours: 24/7
  owner: behrouz
  photos: [grocery-front, grocery-shelves]
  reviews:
    - author: pouya
      rating: 4
      daysAgo: 17.6
      text: Open all night, and they deliver to the door in ten minutes.
    - author: reza
      rating: 4
      daysAgo: 6.3
      text: Small, but somehow it always has the thing I forgot.

- name: لبنیات دشت لار
  nameEn: Dasht-e Lar Dairy
  category: grocery
  location: { lat: 35.7228, lng: 51.4019 }
  address: خیابان کاج، پلاک ۳۰
  phone: 021 5550 0126
  hours: Mo-Su 07:00-22:00
  reviews:
    - author: shirin
      rating: 5
      daysAgo: 34.2
      text: ماست چکیده و پنیر لیقوانش حرف ندارد.
      photos: [grocery-shelves]

- name: تره‌بار باغ بهجت
  nameEn: Bagh-e Behjat Greens
  category: grocery
  location: { lat: 35.7165, lng: 51.4136 }
  address: خیابان حافظ، پلاک ۶۱۰
  phone: 021 5550 0127
  hours: Sa-Th 08:00-19:00; Fr 08:00-13:00
  owner: hamid
  photos: [fruit-stall]
  reviews:
    - author: babak
      rating: 4
      daysAgo: 32.1
      text: Come early for the herbs. By noon only the onions are left.

- name: خشکبار خندان
  nameEn: Khandan Nuts
  category: grocery
  location: { lat: 35.7109, lng: 51.4151 }
  address: 102 Karim Khan St
  phone: 021 5550 0128
  hours: Sa-Th 09:00-21:00
