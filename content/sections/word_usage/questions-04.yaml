- id: q_word_usage_0075
  difficulty: hard
  skill: verb_senses
  word: argue
  stimulus: The report’s author was finally *argued* into dropping its last chapter.
  stem: In which sentence is “argue” used in the same sense as above?
  key: Her friends *argued* her out of resigning from the paper.
  distractors:
  - text: The neatness of the stitching *argues* a long apprenticeship.
    distractorType: wrong_sense
    rationale: Neat stitching argues a long apprenticeship by being evidence of it.
  - text: The report *argues* that the branch line should be reopened.
    distractorType: wrong_sense
    rationale: A report that argues a case presents reasons, with no implication that anyone is won
      over.
  - text: The two cooks *argue* constantly about the amount of salt.
    distractorType: wrong_sense
    rationale: The cooks argue in the sense of quarrelling.
  explanation: 'The author is on the receiving end, and the arguing has a result: ==the chapter is
    dropped==. The verb means to persuade by giving reasons. Being argued into something and being
    argued out of something are the same process with opposite outcomes.'

- id: q_word_usage_0076
  difficulty: hard
  skill: adjective_senses
  word: strict
  stimulus: Our teacher, a *strict* follower of the old school of painting, let us paint as we liked.
  stem: Which sentence uses “strict” with the same meaning as the sentence above?
  key: A *strict* vegetarian, she carries her own food on every journey.
  distractors:
  - text: In the *strict* sense of the word, a spider is not an insect.
    distractorType: wrong_sense
    rationale: The strict sense of a word is its exact, narrow meaning.
  - text: Their music teacher was *strict* and punished every late arrival.
    distractorType: wrong_sense
    rationale: This teacher is strict in enforcing rules on other people.
  - text: The accounts were shown to me in *strict* confidence.
    distractorType: wrong_sense
    rationale: Strict confidence is complete secrecy; it does not describe a person’s adherence to
      a practice.
  explanation: This teacher is lenient with pupils, so “strict” cannot mean stern. It describes ==how
    faithfully the teacher keeps to a set of principles==. A strict vegetarian is likewise someone
    who follows a chosen practice without exceptions.

- id: q_word_usage_0077
  difficulty: easy
  skill: look_alike_words
  word: adopt
  stimulus: Adopt
  stem: In which sentence is this word used incorrectly?
  key: The seedlings soon *adopted* to the colder climate of the hills.
  distractors:
  - text: The meeting *adopted* the annual accounts without any discussion.
    distractorType: wrong_sense
    rationale: To adopt accounts is to approve them formally.
  - text: The inspector *adopted* a gentler tone with the second witness.
    distractorType: wrong_sense
    rationale: To adopt a tone is to begin using it.
  - text: She wrote all her novels in the language of her *adopted* country.
    distractorType: wrong_sense
    rationale: An adopted country is one that a person has chosen as home.
  explanation: To change so as to suit new conditions is to ==adapt to them==. “Adopt” means to take
    something as one’s own, such as a child, a manner or a country, or to approve something formally.

- id: q_word_usage_0078
  difficulty: hard
  skill: look_alike_words
  word: render
  stimulus: Render
  stem: Which sentence uses the word incorrectly?
  key: A sudden scream *rendered* the stillness of the night in two.
  distractors:
  - text: The mutton fat is *rendered* over a low flame and then strained.
    distractorType: wrong_sense
    rationale: To render fat is to melt it down.
  - text: The brick walls will be *rendered* before the painters arrive next week.
    distractorType: wrong_sense
    rationale: To render a wall is to coat it with plaster or cement.
  - text: At the year’s end, the steward must *render* an account of his spending.
    distractorType: wrong_sense
    rationale: To render an account is to present it formally.
  explanation: To tear something apart is to “rend” it, so the scream ==rent the stillness==. “Render”
    is a separate verb with many senses, including melting fat, plastering a wall and translating,
    but tearing is not one of them.

- id: q_word_usage_0079
  difficulty: medium
  skill: verb_senses
  word: reduce
  stimulus: The long siege had *reduced* the garrison’s numbers by a third.
  stem: Which sentence uses “reduce” with the same meaning as the sentence above?
  key: The new signals have *reduced* delays on the branch line.
  distractors:
  - text: The long illness *reduced* him to borrowing from his pupils.
    distractorType: wrong_sense
    rationale: To be reduced to borrowing is to be forced into it by hardship.
  - text: Her whole argument can be *reduced* to a single sentence.
    distractorType: wrong_sense
    rationale: To reduce an argument to a sentence is to restate it in its simplest form.
  - text: The besiegers needed five months to *reduce* the hill fort.
    distractorType: wrong_sense
    rationale: To reduce a fort is to force its surrender.
  explanation: A siege can reduce a fort by capturing it, but ==by a third== shows that this is a
    matter of quantity. The numbers were made smaller, as the delays on the branch line were.

- id: q_word_usage_0080
  difficulty: hard
  skill: noun_senses
  word: indulgence
  stimulus: Forgiving a debtor was an *indulgence* that the old banker relished but could seldom permit
    himself.
  stem: Choose the sentence in which “indulgence” means what it means above.
  key: A weekly taxi ride was the old clerk’s only *indulgence*.
  distractors:
  - text: The examiners treated his youthful errors with great *indulgence*.
    distractorType: wrong_sense
    rationale: Treating errors with indulgence is showing leniency to others, not giving oneself a
      treat.
  - text: Constant *indulgence* in gossip has cost her several friends.
    distractorType: wrong_sense
    rationale: Indulgence in gossip is the habit of giving way to it, not a particular luxury.
  - text: The bank granted the borrower a further *indulgence* of thirty days.
    distractorType: wrong_sense
    rationale: An indulgence of thirty days is extra time to pay, granted to the borrower.
  explanation: The debtor receives lenient treatment, but the sentence looks at the matter from the
    banker’s side. It is something that he ==relished but could seldom permit himself==, so the word
    means a treat or luxury. The clerk’s taxi ride is also a pleasure that he allows himself.

- id: q_word_usage_0081
  difficulty: easy
  skill: verb_senses
  word: spare
  stimulus: The general needed every gun and could not *spare* even one for the fort.
  stem: In which sentence is “spare” used in the same sense as above?
  key: Can you *spare* two of your carpenters for a day?
  distractors:
  - text: The victorious general *spared* the prisoners and sent them home.
    distractorType: wrong_sense
    rationale: To spare prisoners is to refrain from harming them.
  - text: She telephoned the results to *spare* us the journey.
    distractorType: wrong_sense
    rationale: To spare someone a journey is to save them the trouble of it.
  - text: The bride’s uncle *spared* no expense on the decorations.
    distractorType: wrong_sense
    rationale: To spare no expense is to spend without holding back.
  explanation: The general is not showing mercy. Because he ==needed every gun==, he could not manage
    without one and give it to others. The question about the carpenters asks whether they can be
    released in the same way.

- id: q_word_usage_0082
  difficulty: easy
  skill: noun_senses
  word: practice
  stimulus: In theory the doctor sees patients by appointment, but in *practice* everyone queues.
  stem: Which sentence uses “practice” with the same meaning as the sentence above?
  key: The timetable looked sensible but proved unworkable in *practice*.
  distractors:
  - text: Bowling a good yorker takes months of *practice* in the nets.
    distractorType: wrong_sense
    rationale: Months of practice are months of repeated training.
  - text: The doctor sold her *practice* and retired to the hills.
    distractorType: wrong_sense
    rationale: A doctor’s practice is her professional business.
  - text: It is the bank’s *practice* to telephone before closing an account.
    distractorType: wrong_sense
    rationale: The bank’s practice is its usual way of doing things.
  explanation: The sentence sets ==theory against what actually happens==. “Practice” here is real
    life, not the doctor’s business. The timetable that looked sensible but did not work draws the
    same contrast.

- id: q_word_usage_0083
  difficulty: easy
  skill: verb_senses
  word: recognise
  stimulus: The director *recognised* her old driver at the award ceremony, despite his beard.
  stem: Choose the sentence in which “recognise” means what it means above.
  key: I *recognised* the tune after only three or four notes.
  distractors:
  - text: The council does not *recognise* diplomas from that institute.
    distractorType: wrong_sense
    rationale: To recognise a diploma is to accept it as officially valid.
  - text: The award *recognises* her thirty years of work in rural clinics.
    distractorType: wrong_sense
    rationale: An award recognises work by honouring it.
  - text: The directors now *recognise* that the expansion was a mistake.
    distractorType: wrong_sense
    rationale: To recognise that something was a mistake is to admit it.
  explanation: The ceremony suggests an honour, but a beard would be no obstacle to that. ==Despite
    his beard==, she knew who he was from having seen him before. A familiar tune is identified in
    the same way.

- id: q_word_usage_0084
  difficulty: medium
  skill: look_alike_words
  word: diffuse
  stimulus: Diffuse
  stem: Which sentence uses the word incorrectly?
  key: Army engineers were called to *diffuse* the unexploded shell.
  distractors:
  - text: His style is so *diffuse* that one idea fills three pages.
    distractorType: wrong_sense
    rationale: A diffuse style is wordy and lacks focus.
  - text: A muslin screen *diffuses* the harsh light from the studio’s window.
    distractorType: wrong_sense
    rationale: To diffuse light is to scatter and soften it.
  - text: Printing helped to *diffuse* the new ideas far beyond the universities.
    distractorType: wrong_sense
    rationale: To diffuse ideas is to spread them widely.
  explanation: Making an explosive safe is ==defusing it==, literally removing its fuse. “Diffuse”
    means to spread out, and as an adjective it describes things that are scattered or writing that
    is wordy.

- id: q_word_usage_0085
  difficulty: medium
  skill: verb_senses
  word: charge
  stimulus: A retired judge has been *charged* with reviewing the forgery laws.
  stem: Which sentence uses “charge” with the same meaning as the sentence above?
  key: Hetal was *charged* with finding rooms for eighty wedding guests.
  distractors:
  - text: The garage *charged* us nothing for the second inspection.
    distractorType: wrong_sense
    rationale: The garage charges in the sense of asking a price.
  - text: Two clerks were *charged* with forging the manager’s signature.
    distractorType: wrong_sense
    rationale: The clerks are formally accused of a crime, although the wording is almost the same.
  - text: The cavalry *charged* before the guns had been brought up.
    distractorType: wrong_sense
    rationale: Cavalry charge when they rush forward to attack.
  explanation: “Charged with” often introduces a crime, but ==reviewing the laws is a task==, not
    an offence. The judge has been given a responsibility, just as Hetal has been given the job of
    finding rooms.

- id: q_word_usage_0086
  difficulty: hard
  skill: look_alike_words
  word: dispose
  stimulus: Dispose
  stem: Which sentence uses the word incorrectly?
  key: The generals *disposed* the young king and put his uncle on the throne.
  distractors:
  - text: The colonel *disposed* his men along the ridge in three thin lines.
    distractorType: wrong_sense
    rationale: To dispose troops is to place them in position.
  - text: Her years as a nurse *disposed* her to take the complaint seriously.
    distractorType: wrong_sense
    rationale: To dispose someone to do something is to make them inclined to do it.
  - text: Counsel *disposed* of the objection in two sentences and moved on.
    distractorType: wrong_sense
    rationale: To dispose of an objection is to deal with it conclusively.
  explanation: To remove a ruler is to ==depose== him. The generals might have “disposed of” him,
    but without “of” the verb means to arrange things or to incline someone towards an attitude, and
    neither fits here.

- id: q_word_usage_0087
  difficulty: easy
  skill: set_phrases
  word: mute
  stimulus: Mute
  stem: In which sentence is this word used incorrectly?
  key: Whether the old bridge could have been saved is a *mute* point.
  distractors:
  - text: The trumpeter fitted a *mute* for the slow second movement.
    distractorType: wrong_sense
    rationale: A mute is a device that softens an instrument’s sound.
  - text: The dog gazed at the biscuit tin in *mute* appeal.
    distractorType: wrong_sense
    rationale: A mute appeal is one made without sound.
  - text: The paper has *muted* its criticism since the change of ownership.
    distractorType: wrong_sense
    rationale: To mute criticism is to make it less forceful.
  explanation: A question that is open to debate is a ==moot point==. “Mute” means silent, or as a
    noun or verb refers to softening a sound. A debatable point is anything but silent.

- id: q_word_usage_0088
  difficulty: hard
  skill: adjective_senses
  word: fine
  stimulus: The speaker’s *fine* shades of meaning were lost on an audience that wanted a plain yes
    or no.
  stem: Which sentence uses “fine” with the same meaning as the sentence above?
  key: There is a *fine* distinction between persuading and pressing a witness.
  distractors:
  - text: She is a *fine* bowler and an even better captain.
    distractorType: wrong_sense
    rationale: A fine bowler is an excellent one.
  - text: Grind the spices to a *fine* powder before adding them.
    distractorType: wrong_sense
    rationale: A fine powder consists of physically tiny particles, not subtle ideas.
  - text: His *fine* words about reform were never followed by action.
    distractorType: wrong_sense
    rationale: Fine words sound impressive but may be empty.
  explanation: “Fine” is not praise of the speaker here. The shades of meaning are ==so slight that
    they are easily missed==. A fine distinction is subtle in the same way, and has to be attended
    to closely.

- id: q_word_usage_0089
  difficulty: medium
  skill: look_alike_words
  word: eminent
  stimulus: Eminent
  stem: In which sentence is this word used incorrectly?
  key: With the dam’s collapse *eminent*, the villagers had only minutes to leave.
  distractors:
  - text: It was a suggestion of *eminent* good sense, and everyone agreed.
    distractorType: wrong_sense
    rationale: Used of a quality, “eminent” means present to a notable degree.
  - text: She was *eminent* in two quite separate branches of mathematics.
    distractorType: wrong_sense
    rationale: To be eminent in a field is to be distinguished in it.
  - text: The state acquired the land under its power of *eminent* domain.
    distractorType: wrong_sense
    rationale: Eminent domain is the legal power to take private land for public use.
  explanation: The villagers have only minutes, and something about to happen is ==imminent==. “Eminent”
    means distinguished when used of people, and outstanding or conspicuous when used of good qualities.
    It says nothing about time.

- id: q_word_usage_0090
  difficulty: hard
  skill: noun_senses
  word: resolution
  stimulus: Had the board shown more *resolution*, the dispute would never have dragged on.
  stem: In which sentence is “resolution” used in the same sense as above?
  key: She faced the long treatment with courage and *resolution*.
  distractors:
  - text: The board passed a *resolution* to sell the Bhavnagar plant.
    distractorType: wrong_sense
    rationale: A resolution that is passed is a formal decision.
  - text: The telescope’s *resolution* is too low to separate the two stars.
    distractorType: wrong_sense
    rationale: A telescope’s resolution is its ability to show detail.
  - text: Both villages are hoping for an early *resolution* of the dispute.
    distractorType: wrong_sense
    rationale: The resolution of a dispute is its settlement.
  explanation: 'Boards pass resolutions and disputes reach them, but this is something of which the
    board could have ==shown more==. It is a quality of character: firmness of purpose. The patient
    brings the same quality to her treatment.'

- id: q_word_usage_0091
  difficulty: medium
  skill: phrasal_verbs
  word: put out
  stimulus: The harbour office *puts out* a bulletin for trawler crews every evening.
  stem: Which sentence uses “put out” with the same meaning as the sentence above?
  key: The police have *put out* a warning about forged notes.
  distractors:
  - text: The editor was rather *put out* at not being consulted.
    distractorType: wrong_sense
    rationale: A person who is put out is annoyed.
  - text: The trawlers *put out* as soon as the storm had passed.
    distractorType: wrong_sense
    rationale: Boats put out when they leave harbour.
  - text: He *put* his shoulder *out* while diving for a catch.
    distractorType: wrong_sense
    rationale: To put a shoulder out is to dislocate it.
  explanation: The setting is the sea, but the office is not sailing anywhere. It puts out ==a bulletin==,
    which means that it issues information to the public. The police do the same with their warning.

- id: q_word_usage_0092
  difficulty: medium
  skill: look_alike_words
  word: dispense
  stimulus: Dispense
  stem: Which sentence uses the word incorrectly?
  key: The crowd *dispensed* quietly in all directions once the rain began.
  distractors:
  - text: Since we all know one another, let us *dispense* with introductions.
    distractorType: wrong_sense
    rationale: To dispense with something is to do without it.
  - text: For thirty years she *dispensed* justice from a one-room courthouse.
    distractorType: wrong_sense
    rationale: To dispense justice is to administer it.
  - text: Only a qualified pharmacist may *dispense* these tablets to the public.
    distractorType: wrong_sense
    rationale: To dispense medicine is to prepare and supply it.
  explanation: People who go off in different directions ==disperse==. To “dispense” is to give something
    out, such as medicine or justice, and to “dispense with” something is to manage without it.

- id: q_word_usage_0093
  difficulty: hard
  skill: verb_senses
  word: suggest
  stimulus: With three grey strokes, the architect’s sketch *suggests* a whole range of hills.
  stem: In which sentence is “suggest” used in the same sense as above?
  key: The opening notes on the flute *suggest* birdsong at daybreak.
  distractors:
  - text: The architect *suggested* moving the staircase to the north wall.
    distractorType: wrong_sense
    rationale: The architect here puts forward a proposal.
  - text: The layer of ash *suggests* that the settlement was burnt.
    distractorType: wrong_sense
    rationale: The ash is evidence for a conclusion, whereas the sketch only creates an impression.
  - text: Are you *suggesting* that my client forged the receipt?
    distractorType: wrong_sense
    rationale: Counsel is asking whether an accusation is being implied.
  explanation: The sketch is neither proposing hills nor offering evidence that they exist. A few
    strokes ==call them to mind== without showing them fully. The flute evokes birdsong in the same
    indirect way.

- id: q_word_usage_0094
  difficulty: easy
  skill: adjective_senses
  word: fair
  stimulus: The umpires expect a full day’s play, since the morning has dawned *fair*.
  stem: Which sentence uses “fair” with the same meaning as the sentence above?
  key: The boats will sail tomorrow if the weather stays *fair*.
  distractors:
  - text: The umpire was strict but *fair* to both the teams.
    distractorType: wrong_sense
    rationale: A fair umpire is impartial.
  - text: A *fair* number of passengers were still waiting at midnight.
    distractorType: wrong_sense
    rationale: A fair number is a reasonably large one.
  - text: People with *fair* hair were a rare sight in the town.
    distractorType: wrong_sense
    rationale: Fair hair is light in colour.
  explanation: It is the morning that is fair, not the umpires. A day that has ==dawned fair== is
    bright and free from rain, which is the weather that the boats need too.

- id: q_word_usage_0095
  difficulty: easy
  skill: sound_alike_words
  word: wave
  stimulus: Wave
  stem: In which sentence is this word used incorrectly?
  key: The college has agreed to *wave* the late fee for flood-hit students.
  distractors:
  - text: The chairman *waved* aside every objection and called for a vote.
    distractorType: wrong_sense
    rationale: To wave something aside is to dismiss it as unimportant.
  - text: A *wave* of resignations followed the announcement of the merger.
    distractorType: wrong_sense
    rationale: A wave is a sudden run of similar events.
  - text: Her hair *waves* naturally whenever the weather turns damp.
    distractorType: wrong_sense
    rationale: Hair waves when it forms gentle curves.
  explanation: To choose not to enforce a fee or a right is to ==waive it==. One may “wave aside”
    an objection, as if with a movement of the hand, but that expression needs “aside” and does not
    cancel a charge.

- id: q_word_usage_0096
  difficulty: medium
  skill: look_alike_words
  word: tack
  stimulus: Tack
  stem: Which sentence uses the word incorrectly?
  key: Breaking such news to a patient’s family calls for great *tack*.
  distractors:
  - text: When flattery failed, the salesman decided to try a different *tack*.
    distractorType: wrong_sense
    rationale: A different tack is a different approach.
  - text: '*Tack* the sleeves in place before you use the machine.'
    distractorType: wrong_sense
    rationale: To tack cloth is to fasten it with long temporary stitches.
  - text: The yacht had to *tack* repeatedly to get out of the bay.
    distractorType: wrong_sense
    rationale: A boat tacks by turning its bow through the wind.
  explanation: Skill in avoiding hurt or offence is ==tact==. A “tack” is a course of action, from
    the zigzag course of a sailing boat, and the verb also means to stitch loosely or to add something
    on.

- id: q_word_usage_0097
  difficulty: easy
  skill: set_phrases
  word: straight
  stimulus: Straight
  stem: In which sentence is this word used incorrectly?
  key: Two failed monsoons have left the growers in dire *straights*.
  distractors:
  - text: She overtook both her rivals in the final *straight*.
    distractorType: wrong_sense
    rationale: The straight is the part of a racetrack that has no bends.
  - text: The side has now won seven *straight* matches at home.
    distractorType: wrong_sense
    rationale: Straight wins come one after another without a break.
  - text: After years in comedy, he longed for a *straight* role.
    distractorType: wrong_sense
    rationale: A straight role is a serious one.
  explanation: People in serious difficulty are ==in dire straits==. A strait is a narrow channel,
    and so a tight spot. “Straight” can be a noun, but then it means the unbending part of a track.

- id: q_word_usage_0098
  difficulty: hard
  skill: look_alike_words
  word: access
  stimulus: Access
  stem: Which sentence uses the word incorrectly?
  key: Any sum in *access* of the approved budget must be sanctioned afresh.
  distractors:
  - text: In an *access* of rage, the painter slashed his own canvas.
    distractorType: wrong_sense
    rationale: An access of rage is a sudden outburst of it.
  - text: The only *access* to the upper fort is a staircase cut in the rock.
    distractorType: wrong_sense
    rationale: An access is a way of reaching a place.
  - text: The court granted the father *access* on alternate weekends.
    distractorType: wrong_sense
    rationale: In family law, access is the right to spend time with one’s child.
  explanation: 'An amount above a limit is ==in excess of== it. The sentence that looks most like
    this mistake, “an access of rage”, is correct: in literary English an access is a sudden attack
    of emotion.'

- id: q_word_usage_0099
  difficulty: medium
  skill: noun_senses
  word: account
  stimulus: By all reports, the young salesman won the hotel *account* with a single presentation.
  stem: In which sentence is “account” used in the same sense as above?
  key: The agency has just lost its biggest advertising *account*.
  distractors:
  - text: The survivor gave a vivid *account* of the retreat.
    distractorType: wrong_sense
    rationale: The survivor’s account is a description of events.
  - text: His opinion is of little *account* in the family.
    distractorType: wrong_sense
    rationale: Something of little account is of little importance.
  - text: She opened an *account* with her first month’s salary.
    distractorType: wrong_sense
    rationale: An account opened with a salary is an arrangement for keeping money at a bank.
  explanation: This account is ==won by a salesman==, so it is a client’s regular business. The advertising
    agency has lost an account of just that kind. No story is being told and no money is being deposited.

- id: q_word_usage_0100
  difficulty: easy
  skill: noun_senses
  word: interest
  stimulus: The loan officer showed a lively *interest* in my stamp collection.
  stem: Which sentence uses “interest” with the same meaning as the sentence above?
  key: Her *interest* in astronomy began with a borrowed telescope.
  distractors:
  - text: The *interest* on the tractor loan is payable every quarter.
    distractorType: wrong_sense
    rationale: Interest on a loan is the charge for borrowing.
  - text: The family has sold its controlling *interest* in the newspaper.
    distractorType: wrong_sense
    rationale: A controlling interest is a share in the ownership of a business.
  - text: It is in your own *interest* to tell the doctor everything.
    distractorType: wrong_sense
    rationale: What is in your interest is to your advantage.
  explanation: A loan officer deals in interest of the financial kind, but ==a lively interest in
    a collection== is curiosity. The woman drawn to astronomy has the same wish to know more about
    a subject.

- id: q_word_usage_0101
  difficulty: hard
  skill: verb_senses
  word: warrant
  stimulus: That pump will outlast its maker, I’ll *warrant*, though I have nothing to go on.
  stem: Choose the sentence in which “warrant” means what it means above.
  key: He will be back before the week is out, I *warrant*.
  distractors:
  - text: So small an error hardly *warrants* a full inquiry.
    distractorType: wrong_sense
    rationale: An error warrants an inquiry if it justifies one.
  - text: The maker *warrants* the pump against defects for two years.
    distractorType: wrong_sense
    rationale: The maker gives a binding commercial guarantee, not a personal opinion.
  - text: The magistrate *warranted* the officers to search the warehouse.
    distractorType: wrong_sense
    rationale: The magistrate gives the officers legal authority.
  explanation: The speaker gives no formal guarantee, having ==nothing to go on==. “I’ll warrant”
    is an old-fashioned way of saying “I am sure”. It adds the same personal confidence to the prediction
    that a man will soon be back.
