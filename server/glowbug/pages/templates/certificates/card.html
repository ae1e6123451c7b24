<section class="certificate">
  <div>
    <p class="overline">Glowbug certificate of completion</p>
    <p>Awarded to</p>
    <p class="name" dir="auto">{{ certificate.name_on_cert or "Holder removed" }}</p>
    <p>for passing the course</p>
    <p class="course">{{ certificate.course_title }}</p>
    <dl>
      <div><dt>Score</dt><dd>{{ certificate.score_pct }}%</dd></div>
      <div><dt>Lessons</dt><dd>{{ certificate.topics | length }}</dd></div>
      <div><dt>Issued</dt><dd>{{ issue_date }}</dd></div>
    </dl>
    <img src="{{ qr_code_url }}" alt="A QR code of the verification page's address" />
    <p class="code">{{ certificate.code }}</p>
  </div>
</section>
