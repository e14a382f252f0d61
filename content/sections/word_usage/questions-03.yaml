- id: q_word_usage_0048
  difficulty: hard
  skill: look_alike_words
  word: comprehend
  stimulus: Comprehend
  stem: Which sentence uses the word incorrectly?
  key: The smugglers were *comprehended* at the border and jailed.
  distractors:
  - text: The term “vehicle” *comprehends* bicycles and handcarts as well as lorries.
    distractorType: wrong_sense
    rationale: In formal use, a term comprehends everything that it includes.
  - text: Three hill districts were *comprehended* within the boundaries of the old province.
    distractorType: wrong_sense
    rationale: “Comprehended within” means contained in.
  - text: She stared at the telegram for a full minute, only slowly *comprehending*.
    distractorType: wrong_sense
    rationale: “Comprehend” can mean “understand” even without an object.
  explanation: Suspects who are caught are ==apprehended==. Both verbs can mean “understand”, which
    makes them easy to confuse, but only “apprehend” means to arrest. The second, formal meaning of
    “comprehend” is to include.

- id: q_word_usage_0049
  difficulty: hard
  skill: mistaken_meaning
  word: sensible
  stimulus: Sensible
  stem: In which sentence is this word used incorrectly?
  key: The files are too *sensible* to be shown to the press.
  distractors:
  - text: I am deeply *sensible* of the honour that the academy has done me.
    distractorType: wrong_sense
    rationale: To be sensible of something is to be aware of it.
  - text: There was a *sensible* drop in temperature as we entered the cave.
    distractorType: wrong_sense
    rationale: A sensible change is one large enough to be perceived.
  - text: The trail is steep, so leave your sandals and bring *sensible* shoes.
    distractorType: wrong_sense
    rationale: Sensible shoes are practical rather than fashionable.
  explanation: Information that must be kept secret is ==sensitive==. Besides “reasonable”, “sensible”
    has two formal meanings, aware of something and large enough to be noticed, and it also describes
    practical clothing. It never means confidential.

- id: q_word_usage_0050
  difficulty: medium
  skill: look_alike_words
  word: subscribe
  stimulus: Subscribe
  stem: Which sentence uses the word incorrectly?
  key: She *subscribes* her long life to plain food and daily walks.
  distractors:
  - text: Few historians now *subscribe* to the view that the city was sacked.
    distractorType: wrong_sense
    rationale: To subscribe to a view is to agree with it.
  - text: The share issue was fully *subscribed* within two hours of opening.
    distractorType: wrong_sense
    rationale: An issue is fully subscribed when buyers have applied for all of it.
  - text: Both witnesses *subscribed* their names at the foot of the will.
    distractorType: wrong_sense
    rationale: In formal use, to subscribe one’s name is to sign it.
  explanation: To name something as the cause of a result is to ==ascribe== the result to it. One
    can subscribe to an opinion, a fund or an issue of shares, but in each case the idea is of signing
    up or giving support.

- id: q_word_usage_0051
  difficulty: hard
  skill: verb_senses
  word: qualify
  stimulus: Does a fortnight of first-aid classes really *qualify* as medical training?
  stem: In which sentence is “qualify” used in the same sense as above?
  key: A shed with one telescope hardly *qualifies* as an observatory.
  distractors:
  - text: The minister later *qualified* her promise that no station would close.
    distractorType: wrong_sense
    rationale: To qualify a promise is to limit it with conditions.
  - text: Two more wins would *qualify* the side for the national finals.
    distractorType: wrong_sense
    rationale: Wins qualify a team by earning it a place in the next stage.
  - text: He *qualified* as a surgeon after eleven years of study.
    distractorType: wrong_sense
    rationale: Qualifying as a surgeon is completing the examinations for a profession, not merely
      fitting a description.
  explanation: The words “qualify as” and the medical topic point to the surgeon, but nobody here
    earns a professional title. The question is whether the classes ==deserve to be called== training.
    The same question is raised about calling a shed an observatory.

- id: q_word_usage_0052
  difficulty: medium
  skill: noun_senses
  word: measure
  stimulus: As a precaution against cheating, every milkman’s *measure* was inspected for dents.
  stem: Which sentence uses “measure” with the same meaning as the sentence above?
  key: The grain merchant filled a brass *measure* to the brim.
  distractors:
  - text: The barrier is a temporary *measure* to protect the riverbank.
    distractorType: wrong_sense
    rationale: A temporary measure is an action taken for a purpose.
  - text: Marks are not always a reliable *measure* of understanding.
    distractorType: wrong_sense
    rationale: Marks are a measure in the sense of an indication, not a physical vessel.
  - text: The new treatment has brought her a *measure* of relief.
    distractorType: wrong_sense
    rationale: A measure of relief is a certain amount of it.
  explanation: A precaution is one kind of measure, but this one belongs to a milkman and ==can be
    dented==. It is a container holding a standard quantity, like the brass one that the grain merchant
    fills.

- id: q_word_usage_0053
  difficulty: medium
  skill: adjective_senses
  word: critical
  stimulus: Good reviews in the first week are *critical* if a small film is to survive.
  stem: Choose the sentence in which “critical” means what it means above.
  key: The timing of the first watering is *critical* to the crop.
  distractors:
  - text: The report is sharply *critical* of the site engineer.
    distractorType: wrong_sense
    rationale: A report that is critical of someone finds fault.
  - text: Two of the injured passengers remain in a *critical* condition.
    distractorType: wrong_sense
    rationale: A critical condition is a dangerously ill one.
  - text: Her first film won *critical* acclaim but lost money.
    distractorType: wrong_sense
    rationale: Critical acclaim is praise from reviewers.
  explanation: The sentence is about reviews, but “critical” does not describe what they say. They
    are ==essential if the film is to survive==. The first watering is critical to the crop in this
    sense of deciding success or failure.

- id: q_word_usage_0054
  difficulty: easy
  skill: verb_senses
  word: apply
  stimulus: Once she *applied* herself, the trainee mastered varnishing in a week.
  stem: In which sentence is “apply” used in the same sense as above?
  key: He could be a fine violinist if he would only *apply* himself.
  distractors:
  - text: The discount does not *apply* to tickets bought on the train.
    distractorType: wrong_sense
    rationale: A discount applies where it is valid.
  - text: '*Apply* the varnish thinly and leave it to dry overnight.'
    distractorType: wrong_sense
    rationale: To apply varnish is to spread it on a surface.
  - text: Over six hundred graduates *applied* for the two vacancies.
    distractorType: wrong_sense
    rationale: To apply for a vacancy is to ask formally to be considered.
  explanation: The trainee applied ==herself==, not the varnish, and the result was quick progress.
    To apply oneself is to work with steady attention, which is what the would-be violinist fails
    to do.

- id: q_word_usage_0055
  difficulty: medium
  skill: adjective_senses
  word: immediate
  stimulus: 'The cause of the quarrel was trivial, but its effect was *immediate*: he resigned that
    minute.'
  stem: Which sentence uses “immediate” with the same meaning as the sentence above?
  key: The injection brought *immediate* relief from the pain.
  distractors:
  - text: The *immediate* cause of the fire was a frayed cable.
    distractorType: wrong_sense
    rationale: An immediate cause is the last link in a chain of causes, however long it took to act.
  - text: No shops are allowed in the *immediate* vicinity of the monument.
    distractorType: wrong_sense
    rationale: The immediate vicinity is the area nearest in space.
  - text: Our *immediate* concern is shelter; rebuilding can be discussed later.
    distractorType: wrong_sense
    rationale: An immediate concern is the most pressing one, not something that happened instantly.
  explanation: 'The mention of cause and effect suggests “direct”, but the ending explains the word:
    ==he resigned that minute==. The effect came without any delay, as the relief did after the injection.'

- id: q_word_usage_0056
  difficulty: hard
  skill: verb_senses
  word: sustain
  stimulus: Few prisoners could *sustain* the pretence of illness for more than a day or two.
  stem: Choose the sentence in which “sustain” means what it means above.
  key: The opening batter could not *sustain* that pace after lunch.
  distractors:
  - text: The hull *sustained* serious damage when the boat ran aground.
    distractorType: wrong_sense
    rationale: To sustain damage is to suffer it.
  - text: The judge *sustained* the objection and told counsel to move on.
    distractorType: wrong_sense
    rationale: To sustain an objection is to rule that it is valid.
  - text: Only the hope of seeing home again *sustained* the prisoners.
    distractorType: wrong_sense
    rationale: Hope sustains people by giving them strength, whereas the pretence is an effort that
      is kept up.
  explanation: The prisoners are not suffering an illness or being comforted through one. ==For more
    than a day or two== shows that the difficulty lies in keeping something going. The batter likewise
    cannot keep up a pace.

- id: q_word_usage_0057
  difficulty: easy
  skill: verb_senses
  word: strike
  stimulus: Within a month of signing the deal, the prospectors *struck* a seam of coal.
  stem: In which sentence is “strike” used in the same sense as above?
  key: The well-diggers *struck* water at a depth of forty metres.
  distractors:
  - text: It *struck* me only later that nobody had checked the tickets.
    distractorType: wrong_sense
    rationale: A thought strikes someone when it suddenly occurs to them.
  - text: The two boatyards *struck* a deal to share the crane.
    distractorType: wrong_sense
    rationale: To strike a deal is to reach an agreement.
  - text: The judge ordered the remark to be *struck* from the record.
    distractorType: wrong_sense
    rationale: To strike a remark from the record is to delete it.
  explanation: The deal was signed, not struck. What the prospectors struck was ==a seam of coal==,
    so they found it by digging or drilling. The well-diggers found water in the same way.

- id: q_word_usage_0058
  difficulty: medium
  skill: look_alike_words
  word: breach
  stimulus: Breach
  stem: Which sentence uses the word incorrectly?
  key: He waited until dessert to *breach* the subject of a loan.
  distractors:
  - text: A whale *breached* barely fifty metres from the side of our boat.
    distractorType: wrong_sense
    rationale: A whale breaches when it leaps out of the water.
  - text: It took a family wedding to heal the *breach* between the two brothers.
    distractorType: wrong_sense
    rationale: A breach is a break in friendly relations.
  - text: When the lead singer fell ill, her pupil stepped into the *breach*.
    distractorType: wrong_sense
    rationale: To step into the breach is to replace someone in an emergency.
  explanation: 'To raise a delicate subject is to ==broach it==. “Breach” is about breaking: through
    a wall, out of the water, or in a friendship. The subject of the loan is being opened, not broken.'

- id: q_word_usage_0059
  difficulty: easy
  skill: look_alike_words
  word: liable
  stimulus: Liable
  stem: In which sentence is this word used incorrectly?
  key: The actor is suing the magazine for *liable* over its cover story.
  distractors:
  - text: The lower fields are *liable* to flood after a night’s rain.
    distractorType: wrong_sense
    rationale: “Liable to” means likely to do something undesirable.
  - text: Each partner is personally *liable* for the debts of the firm.
    distractorType: wrong_sense
    rationale: To be liable for a debt is to be legally responsible for it.
  - text: Goods above this value are *liable* to duty at the airport.
    distractorType: wrong_sense
    rationale: Goods that are liable to duty are subject to it.
  explanation: Publishing a damaging falsehood is ==libel==, a noun. “Liable” is an adjective meaning
    legally responsible, subject to something, or likely to do something. The magazine may be liable
    for libel, but the two words are not interchangeable.

- id: q_word_usage_0060
  difficulty: medium
  skill: verb_senses
  word: assume
  stimulus: To everyone’s surprise, the youngest partner *assumed* responsibility for the firm’s debts.
  stem: In which sentence is “assume” used in the same sense as above?
  key: The new superintendent *assumes* charge of the district on Monday.
  distractors:
  - text: The estimate *assumes* that cement prices will stay the same.
    distractorType: wrong_sense
    rationale: An estimate assumes something by taking it as true without proof.
  - text: She *assumed* a look of surprise, though she had known for weeks.
    distractorType: wrong_sense
    rationale: To assume a look is to put it on as a pretence.
  - text: By August the shortage had *assumed* alarming proportions.
    distractorType: wrong_sense
    rationale: A shortage assumes proportions by coming to have them; it accepts no duty.
  explanation: The partner did not suppose anything or pretend to anything. The partner really ==took
    on the responsibility==. The superintendent who assumes charge of a district also takes up a duty.

- id: q_word_usage_0061
  difficulty: medium
  skill: look_alike_words
  word: proceed
  stimulus: Proceed
  stem: In which sentence is this word used incorrectly?
  key: An uneasy calm *proceeded* the storm, which broke an hour later.
  distractors:
  - text: Most of his errors *proceed* from haste rather than from ignorance.
    distractorType: wrong_sense
    rationale: To proceed from something is to originate in it.
  - text: The bank has decided not to *proceed* against the guarantor.
    distractorType: wrong_sense
    rationale: To proceed against someone is to take them to court.
  - text: Having promised to be brief, he *proceeded* to speak for two hours.
    distractorType: wrong_sense
    rationale: To proceed to do something is to go on to do it.
  explanation: The calm came first, so it ==preceded== the storm. “Proceed” means to go forward, to
    arise from a source or to take legal action, and it does not take a direct object.

- id: q_word_usage_0062
  difficulty: easy
  skill: adjective_senses
  word: keen
  stimulus: There is *keen* rivalry between the town’s two makers of knives.
  stem: Choose the sentence in which “keen” means what it means above.
  key: Competition for the two scholarships is always extremely *keen*.
  distractors:
  - text: A tracker needs *keen* hearing as well as patience.
    distractorType: wrong_sense
    rationale: Keen hearing is highly sensitive.
  - text: The new apprentice is *keen* to learn about diesel engines.
    distractorType: wrong_sense
    rationale: A person who is keen to learn is eager.
  - text: Cutting silk cleanly requires shears with a *keen* edge.
    distractorType: wrong_sense
    rationale: A keen edge is physically sharp.
  explanation: The word describes the rivalry, not the knives. Rivalry that is keen is ==intense==,
    with both sides trying hard to win, and the competition for the scholarships is intense in the
    same way.

- id: q_word_usage_0063
  difficulty: easy
  skill: set_phrases
  word: reign
  stimulus: Reign
  stem: In which sentence is this word used incorrectly?
  key: The new treasurer has promised to *reign* in the club’s spending.
  distractors:
  - text: Confusion *reigned* on the platform when both trains arrived together.
    distractorType: wrong_sense
    rationale: A condition reigns when it is the dominant feature of a scene.
  - text: The *reigning* champion was beaten in the very first round.
    distractorType: wrong_sense
    rationale: The reigning champion is the one who currently holds the title.
  - text: Sales doubled during her brief *reign* as editor of the paper.
    distractorType: wrong_sense
    rationale: A reign can be any period during which someone is in charge.
  explanation: To bring something under control is to ==rein it in==, as a rider checks a horse with
    the reins. “Reign” means to rule, and by extension to prevail or to hold a title.

- id: q_word_usage_0064
  difficulty: medium
  skill: adjective_senses
  word: liberal
  stimulus: The translator grew more *liberal* with age and came to welcome customs she had once condemned.
  stem: Which sentence uses “liberal” with the same meaning as the sentence above?
  key: Her parents held *liberal* views on careers and marriage.
  distractors:
  - text: The cook is always rather *liberal* with the ghee.
    distractorType: wrong_sense
    rationale: Being liberal with ghee is using it generously.
  - text: This is a *liberal* translation that keeps only the poem’s spirit.
    distractorType: wrong_sense
    rationale: A liberal translation is a loose one.
  - text: A *liberal* education is meant to broaden the mind, not teach a trade.
    distractorType: wrong_sense
    rationale: A liberal education is a broad one, as opposed to technical training.
  explanation: The translator’s work is not being described. She ==came to welcome customs she had
    once condemned==, so she became more tolerant and open-minded. The parents’ views are liberal
    in that sense.

- id: q_word_usage_0065
  difficulty: hard
  skill: look_alike_words
  word: import
  stimulus: Import
  stem: In which sentence is this word used incorrectly?
  key: A pinch of roasted cumin *imports* a smoky flavour to the whole dish.
  distractors:
  - text: It took her a moment to grasp the *import* of the doctor’s words.
    distractorType: wrong_sense
    rationale: The import of a remark is its meaning.
  - text: Nothing of great *import* was decided at the first meeting.
    distractorType: wrong_sense
    rationale: A matter of great import is one of great importance.
  - text: The judge refused to *import* into the contract a term that was not there.
    distractorType: wrong_sense
    rationale: To import a term into a document is to introduce it from outside.
  explanation: To give a quality to something is to ==impart it==. “Import” means to bring in from
    outside, and in formal English it also has to do with meaning and importance, which accounts for
    the two unfamiliar nouns.

- id: q_word_usage_0066
  difficulty: medium
  skill: look_alike_words
  word: remit
  stimulus: Remit
  stem: Which sentence uses the word incorrectly?
  key: The faulty generator *remits* a shrill whine whenever it is started.
  distractors:
  - text: Questions of pay lie outside the *remit* of this committee.
    distractorType: wrong_sense
    rationale: A committee’s remit is its area of responsibility.
  - text: Six months of his sentence were *remitted* for good conduct.
    distractorType: wrong_sense
    rationale: To remit part of a sentence is to cancel it.
  - text: The case was *remitted* to the lower court for a fresh hearing.
    distractorType: wrong_sense
    rationale: To remit a case is to send it back for decision.
  explanation: To give out sound, light or gas is to ==emit it==. “Remit” means to send money, to
    cancel a penalty or to refer a case back, and as a noun it is the area that someone has been asked
    to deal with.

- id: q_word_usage_0067
  difficulty: hard
  skill: noun_senses
  word: representation
  stimulus: Lawyers objected to the *representation* of Justice as a sleeping woman in the court’s
    new mural.
  stem: Which sentence uses “representation” with the same meaning as the sentence above?
  key: The carving is the earliest known *representation* of a plough.
  distractors:
  - text: The residents made *representations* to the collector about the noise.
    distractorType: wrong_sense
    rationale: To make representations is to put a complaint formally to an authority.
  - text: The accused appeared in court without any legal *representation*.
    distractorType: wrong_sense
    rationale: Legal representation is having a lawyer act on one’s behalf.
  - text: The buyer relied on a false *representation* that the boat was new.
    distractorType: wrong_sense
    rationale: A false representation is a statement of fact made to influence someone, not an artistic
      image.
  explanation: Lawyers and objections suggest the legal senses, but this representation is found ==in
    the court’s new mural==. It is a depiction in art, like the carving that shows a plough.

- id: q_word_usage_0068
  difficulty: easy
  skill: sound_alike_words
  word: flare
  stimulus: Flare
  stem: Which sentence uses the word incorrectly?
  key: Even as a child, Lucia showed a remarkable *flare* for languages.
  distractors:
  - text: Tempers *flared* when the last bus left twenty minutes early.
    distractorType: wrong_sense
    rationale: Tempers flare when people suddenly become angry.
  - text: The skirt is fitted at the hips and *flares* below the knee.
    distractorType: wrong_sense
    rationale: A garment flares where it becomes wider.
  - text: His old knee injury tends to *flare* up in cold weather.
    distractorType: wrong_sense
    rationale: An injury flares up when it suddenly becomes troublesome again.
  explanation: A natural talent is a ==flair==. “Flare” sounds the same but means a sudden blaze or
    outburst, or a gradual widening, as of a skirt or a pair of nostrils.

- id: q_word_usage_0069
  difficulty: medium
  skill: verb_senses
  word: entertain
  stimulus: As the ambassador’s deputy, she is expected to *entertain* visiting traders at her own
    table.
  stem: In which sentence is “entertain” used in the same sense as above?
  key: They *entertain* so often that they keep a second cook.
  distractors:
  - text: The board refused to *entertain* any proposal for a merger.
    distractorType: wrong_sense
    rationale: To entertain a proposal is to be willing to consider it.
  - text: She has long *entertained* a secret hope of acting in films.
    distractorType: wrong_sense
    rationale: To entertain a hope is to keep it in one’s mind.
  - text: A juggler *entertained* the passengers stranded on the platform.
    distractorType: wrong_sense
    rationale: A juggler entertains by amusing people, not by acting as their host.
  explanation: The clue is ==at her own table==. She is to receive the traders as guests and feed
    them, not to perform for them. The couple who need a second cook entertain in this sense, although
    the verb has no object there.

- id: q_word_usage_0070
  difficulty: medium
  skill: phrasal_verbs
  word: take up
  stimulus: The music school invited forty pupils to audition, but only six *took up* the invitation.
  stem: Which sentence uses “take up” with the same meaning as the sentence above?
  key: Few employees have *taken up* the offer of early retirement.
  distractors:
  - text: The new lathe *takes up* half of the workshop.
    distractorType: wrong_sense
    rationale: A lathe takes up space by occupying it.
  - text: She *took up* the sitar at the age of fifty.
    distractorType: wrong_sense
    rationale: To take up the sitar is to begin learning it as a pursuit.
  - text: I shall *take* the matter *up* with the branch manager.
    distractorType: wrong_sense
    rationale: To take a matter up with someone is to raise it for discussion.
  explanation: The pupils are not beginning a new hobby. An invitation was made and six of them ==accepted
    it==. Employees who take up an offer of retirement also accept something that has been made available.

- id: q_word_usage_0071
  difficulty: hard
  skill: look_alike_words
  word: prefer
  stimulus: Prefer
  stem: In which sentence is this word used incorrectly?
  key: The university *preferred* an honorary degree upon the poet.
  distractors:
  - text: The shopkeeper decided not to *prefer* charges against the two boys.
    distractorType: wrong_sense
    rationale: To prefer charges is to bring them formally.
  - text: Within a year, the young clerk was *preferred* to a post at the royal court.
    distractorType: wrong_sense
    rationale: In older formal use, to be preferred to a post is to be promoted to it.
  - text: An insolvent firm may not *prefer* one creditor by secretly paying him first.
    distractorType: wrong_sense
    rationale: In law, to prefer a creditor is to give that creditor priority.
  explanation: 'Degrees and honours are ==conferred upon== people. “Prefer” has surprising formal
    senses: to bring a charge, to promote someone to a post and to pay one creditor ahead of others.
    Bestowing a degree is not among them.'

- id: q_word_usage_0072
  difficulty: easy
  skill: noun_senses
  word: faculty
  stimulus: The stroke robbed the law professor of the *faculty* of speech.
  stem: In which sentence is “faculty” used in the same sense as above?
  key: At ninety, the old singer has not lost the *faculty* of hearing.
  distractors:
  - text: The *faculty* of law is moving to a new campus.
    distractorType: wrong_sense
    rationale: A faculty of law is a division of a university.
  - text: He has a remarkable *faculty* for making strangers feel at ease.
    distractorType: wrong_sense
    rationale: A faculty for putting people at ease is a special talent, not a basic power that people
      normally have.
  - text: Students and *faculty* ate together in the same dining hall.
    distractorType: wrong_sense
    rationale: “Students and faculty” refers to the teaching staff.
  explanation: A professor belongs to a faculty, but a stroke can take away only ==a natural power
    of the body or mind==. Speech is one such power and hearing is another, so the old singer provides
    the match.

- id: q_word_usage_0073
  difficulty: hard
  skill: noun_senses
  word: conviction
  stimulus: The barrister believed her client, yet her closing speech was delivered with little *conviction*.
  stem: Which sentence uses “conviction” with the same meaning as the sentence above?
  key: He read out the apology quickly and without any *conviction*.
  distractors:
  - text: A previous *conviction* for theft cost him the watchman’s job.
    distractorType: wrong_sense
    rationale: A previous conviction is an entry in a criminal record.
  - text: It is her firm *conviction* that every child can learn to sing.
    distractorType: wrong_sense
    rationale: A conviction that something is so is the belief itself, not a manner of speaking.
  - text: The *conviction* of the innocent is what every judge dreads most.
    distractorType: wrong_sense
    rationale: The conviction of the innocent is the act of declaring them guilty.
  explanation: The barrister does hold the belief; what is missing is ==the sound of certainty in
    her delivery==. The man reading his apology lacks the same thing. A conviction that something
    is true is the belief itself, which she does not lack.

- id: q_word_usage_0074
  difficulty: easy
  skill: verb_senses
  word: settle
  stimulus: After the dispute over the repairs, we sent a cheque to *settle* the garage’s account.
  stem: Choose the sentence in which “settle” means what it means above.
  key: Guests are requested to *settle* their bills before noon.
  distractors:
  - text: The two brothers *settled* their boundary dispute without a lawyer.
    distractorType: wrong_sense
    rationale: To settle a dispute is to end it by agreement.
  - text: Her grandparents *settled* in Durban after years of travelling.
    distractorType: wrong_sense
    rationale: To settle in a city is to make one’s home there.
  - text: Let the muddy water stand until the silt has *settled*.
    distractorType: wrong_sense
    rationale: Silt settles when it sinks to the bottom.
  explanation: There has been a dispute, but the thing settled is an account, and it is done ==by
    sending a cheque==. The verb means “pay what is owed”, as it does for the guests and their bills.
