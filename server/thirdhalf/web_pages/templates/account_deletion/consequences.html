<ul>
  <li>Your profile, contacts, votes, photos, videos, comments and likes are erased.</li>
  <li>Your messages are erased, and show as “Deleted user”.</li>
  <li>Upcoming sessions you organise are cancelled, and their players are told.</li>
  <li>Other players keep their own posts, and the sport, spot and time of sessions you shared.</li>
</ul>
