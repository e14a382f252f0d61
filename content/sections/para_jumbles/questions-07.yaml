- id: q_para_jumbles_0156
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      In parts of Africa, a small brown bird will flutter up to a traveller, chatter loudly and fly
      a little way off.
    - >-
      Anyone who ==takes the hint and follows== is led from tree to tree until they reach a nest of
      wild bees.
    - >-
      The human ==smokes out the insects== and takes the honey, which the bird could never have got
      at alone.
    - >-
      The guide’s ==own reward== is the wax that is left behind, a food that few other creatures can
      digest.
  links:
    - >-
      “The hint” is the bird’s chattering and flying a little way off.
    - >-
      “The insects” are the wild bees to which the bird has led the traveller.
    - >-
      The wax is “left behind” only after the human has taken the honey.
  explanation: >-
    The partnership unfolds in order: invitation, journey, raid and payment. Each partner gets
    something, and ==the bird’s share is what is “left behind”==, so the human must take the honey
    first. The bird is called “The guide” only after it has done some guiding.

- id: q_para_jumbles_0157
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      The biographer has one great disadvantage in understanding her subject, which is that she
      knows how it all turned out.
    - >-
      ==Armed with the ending==, she cannot help seeing the future admiral in the boy who sailed a
      toy boat.
    - >-
      ==That he also kept beetles== and wanted to be a dentist strikes her as not worth a paragraph.
    - >-
      By ==a thousand such omissions== she builds a straight road through what was, to the man
      himself, a fog.
    - >-
      Her readers, comparing it with ==their own muddled lives==, conclude that they cannot be
      destined for anything.
  links:
    - >-
      “The ending” is the biographer’s knowledge of how the life turned out.
    - >-
      “Also” adds the boyhood interests that she ignores to the toy boat that she notices.
    - >-
      “Such omissions” are details like the beetles and the dentistry, left out because they led
      nowhere.
    - >-
      What readers compare with their own lives is the straight road that the biographer has built.
  explanation: >-
    The opening paradox is explained through an example with two halves, ==what she notices and what
    she leaves out==. “Such omissions” can follow only the second half. The resulting straight road
    is the “it” that her readers compare with their own lives.

- id: q_para_jumbles_0158
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      A shuttlecock leaves the racket faster than the ball in almost any other sport.
    - >-
      ==Spectators who are told this== tend not to believe it, having just watched a player stroll
      across and return the shot.
    - >-
      ==Both the figure and their eyes== are right, for the feathers act as a brake and halve the
      speed every few metres.
    - >-
      It is ==this combination of violence and sudden gentleness== that allows so fast a game to fit
      on so small a court.
  links:
    - >-
      “This” is the fact about the shuttlecock’s speed, which spectators doubt.
    - >-
      “The figure and their eyes” are the reported speed and the easy return that the spectators
      saw.
    - >-
      The “sudden gentleness” is the result of the feathers’ braking.
  explanation: >-
    A claim meets a doubt, and the two are then reconciled. “Both” needs the claim and the doubt
    before it. The closing remark about the court depends on ==the braking effect of the feathers==,
    which is what turns violence into gentleness.

- id: q_para_jumbles_0159
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      The first pencils were filled with solid sticks of graphite, sawn from a single remarkable
      deposit in the north of England.
    - >-
      When war ==cut France off from this supply==, its engineers had nothing to work with but
      crumbs and dust.
    - >-
      ==One of them== tried mixing the powder with clay and baking it into thin rods.
    - >-
      ==The substitute== proved better than the original, since it could be made harder or softer by
      altering the recipe.
  links:
    - >-
      “This supply” is the single deposit of solid graphite.
    - >-
      “One of them” is one of the engineers, and “the powder” is their graphite dust.
    - >-
      “The substitute” is the baked mixture of graphite and clay.
  explanation: >-
    The original method is followed by a shortage, an experiment and a verdict. ==“The substitute”
    and “the recipe” both need the mixture== of powder and clay, so the comparison with the original
    cannot be made until that experiment has been described.

- id: q_para_jumbles_0160
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      Slang does a job that the standard language cannot, which is to show who belongs.
    - >-
      It can ==serve as a password==, though, only for as long as outsiders get it wrong.
    - >-
      Unfortunately for its owners, ==belonging is attractive==, and advertisers and parents are
      soon getting it right.
    - >-
      The young have no choice but to ==change the locks==, and are then accused of having no
      attention span.
  links:
    - >-
      Serving as a password rewords the job of showing who belongs, and “though” adds a limit to it.
    - >-
      Advertisers and parents who get it right break the condition that outsiders must get it wrong.
    - >-
      The locks have to be changed because outsiders have learnt the password.
  explanation: >-
    The argument runs from a function to the condition on which it depends, then to the failure of
    that condition and the response. ==“Get it wrong” prepares for “getting it right”==. Changing
    the locks continues the image of the password, but it is needed only after outsiders have learnt
    the words.

- id: q_para_jumbles_0161
  difficulty: medium
  skill: question_and_answer
  sentences:
    - >-
      People often ask why a mirror swaps left and right but leaves top and bottom alone.
    - >-
      ==It does no such thing==: raise the hand nearest the window, and the hand nearest the window
      rises in the glass.
    - >-
      ==The only thing really reversed== is front and back, so that you face north while your image
      faces south.
    - >-
      We misread ==that unfamiliar change== by imagining that we have walked round behind the glass,
      and it is the imagined turn that swaps our hands.
  links:
    - >-
      The hand nearest the window shows that the question rests on a false assumption.
    - >-
      “The only thing really reversed” is named once a swap of left and right has been ruled out.
    - >-
      “That unfamiliar change” is the reversal of front and back.
  explanation: >-
    The question is rejected before it is answered. First we learn what a mirror does not do, then
    what it does, and finally ==why we mistake the one for the other==. “That unfamiliar change” can
    only be the reversal of front and back.

- id: q_para_jumbles_0162
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      After a long flight, your watch can be put right in a moment, but the clock in your brain
      cannot.
    - >-
      ==It shifts== by only an hour or so each day, and meanwhile goes on ordering sleep at the old
      times.
    - >-
      ==The best way to hurry it along== is to go outdoors, since it takes its cue chiefly from
      daylight.
    - >-
      Travellers who ==hide in a dark hotel room instead== are therefore prolonging the misery that
      they hope to sleep off.
  links:
    - >-
      The thing that shifts by an hour a day is the clock in the brain.
    - >-
      The clock needs hurrying along because it shifts so slowly.
    - >-
      “Instead” sets the dark hotel room against the advice to go outdoors.
  explanation: >-
    The problem is stated and then measured, and a remedy follows. ==“Hurry it along” presupposes
    that the clock moves slowly==, so it comes after the hour a day. The travellers who do the
    opposite of the advice come last, marked by “instead”.

- id: q_para_jumbles_0163
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      In some families it is almost an insult to thank a brother for passing the rice or meeting
      your train.
    - >-
      A guest from abroad, ==hearing nothing said==, may decide that these people take one another
      for granted.
    - >-
      ==So they do==, and they regard it as the whole point of belonging to a family.
    - >-
      ==What makes such presumption precious== is that the alternative implies that help might have
      been withheld, which is how one thinks about strangers.
    - >-
      The visitor’s own ==stream of courtesies== is meanwhile leaving his hosts to wonder why he
      insists on keeping them at that distance.
  links:
    - >-
      The guest hears nothing said because the family does not exchange thanks.
    - >-
      “So they do” agrees that the family members take one another for granted.
    - >-
      “Such presumption” is taking one another for granted, and it has just been called the whole
      point of a family.
    - >-
      “That distance” is the distance of strangers, which the visitor’s thanks imply.
  explanation: >-
    The guest hears no thanks and decides that the family take one another for granted. “So they do”
    agrees, and adds that they value it. Only then can the writer say why ==“such presumption” is
    precious==. The answer brings in strangers, whose remoteness is “that distance” in the closing
    view of the hosts.

- id: q_para_jumbles_0164
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      The great brick basin at Lothal was identified by its excavator as a dock for seagoing ships.
    - >-
      ==Sceptics replied== that its entrance was too shallow for such vessels, and that it looked
      more like a tank for watering fields.
    - >-
      ==Against them== stand the remains of tiny marine creatures in its mud, which no farmer would
      have wanted near his crops.
    - >-
      ==These show== that the tide came in, though not, unfortunately, that anything sailed in with
      it.
  links:
    - >-
      The sceptics are replying to the claim that the basin was a dock.
    - >-
      The marine remains count against the sceptics’ idea of a tank for watering fields.
    - >-
      “These” are the marine remains, whose value as evidence is now limited.
  explanation: >-
    This is a debate in four moves: claim, objection, reply and assessment. The sea creatures matter
    because ==salt water would be useless for irrigation==, so they answer the sceptics and must
    follow them. The last sentence says how much that evidence proves.

- id: q_para_jumbles_0165
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      People had been carrying heavy suitcases through stations for a century before wheels on
      luggage became common.
    - >-
      ==The first popular models== had four small ones underneath and were towed on a strap, like an
      unwilling dog.
    - >-
      An airline pilot, tired of ==seeing them topple over==, stood his case upright and gave it two
      wheels and a rigid handle.
    - >-
      Passengers who ==watched his colleagues gliding past== with copies of it soon demanded the
      same for themselves.
  links:
    - >-
      “Four small ones” are the wheels just mentioned.
    - >-
      The things that toppled over are the early cases towed on a strap.
    - >-
      “His colleagues” and “copies of it” need the pilot and his design to have been introduced.
  explanation: >-
    The paragraph moves from no wheels to bad wheels to good ones. ==The pilot is improving on an
    earlier design==, so the models on a strap come before him. The passengers come last, since they
    want what he has invented.

- id: q_para_jumbles_0166
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      It is natural to suppose that nine experts will reach a better decision than any one of them.
    - >-
      ==The arithmetic behind this hope== is sound, but it requires their errors to be independent,
      so that they cancel out.
    - >-
      A meeting might have been designed to ==prevent exactly that==, since everyone hears the
      senior person’s guess before making his own.
    - >-
      The chair goes away ==with one opinion, repeated nine times==, and with nine times the
      confidence.
    - >-
      She would have done better to ==collect the answers on slips of paper== before anyone had
      opened his mouth.
  links:
    - >-
      “This hope” is that nine experts will do better than one.
    - >-
      What a meeting prevents is the independence that allows errors to cancel out.
    - >-
      The chair hears one opinion nine times because everyone has followed the senior person.
    - >-
      “She” is the chair, and the slips of paper are the remedy for her false confidence.
  explanation: >-
    A belief is shown to rest on a condition, and ==the ordinary meeting destroys that condition==.
    The result, one opinion mistaken for nine, comes next. The remedy is last, because “would have
    done better” comments on a failure that has already been described.

- id: q_para_jumbles_0167
  difficulty: medium
  skill: cause_and_effect
  sentences:
    - >-
      A pendulum keeps good time only as long as its length stays exactly the same.
    - >-
      Unfortunately, metal ==expands in warm weather==, so the finest early clocks ran a little slow
      every summer.
    - >-
      One maker’s answer was to use ==the same nuisance against itself==, by hanging a jar of
      mercury at the end of the rod.
    - >-
      As heat ==lowered the jar==, it also raised the level of the liquid inside, and the two
      changes cancelled out.
  links:
    - >-
      The expansion of metal breaks the condition that a pendulum’s length must stay the same.
    - >-
      “The same nuisance” is expansion in warm weather.
    - >-
      The sinking jar and rising liquid explain how expansion could be used against itself.
  explanation: >-
    A requirement is followed by the thing that upsets it, and then by a remedy and its working. The
    sentence on expanding metal cannot open, because ==slow clocks follow from expansion only if
    length matters==. The jar must be introduced before heat can lower it.

- id: q_para_jumbles_0168
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      Every Sunday, an old man came to Parviz’s bookstall and read a few pages of the same expensive
      atlas.
    - >-
      Parviz ==never asked him to buy it==, and even took to hiding it from other customers during
      the week.
    - >-
      One Sunday ==the reader failed to appear==, and a young woman came in his place with an
      envelope.
    - >-
      ==It held== the full price, and a note asking that the book be left where it was for the next
      person who could not afford it.
  links:
    - >-
      “Him” and “it” are the old man and the atlas.
    - >-
      “One Sunday” breaks the routine that the old man and the bookseller had settled into.
    - >-
      The thing that held the money and the note is the envelope.
  explanation: >-
    A weekly habit is described from both sides, the reader’s and the bookseller’s, before ==“One
    Sunday” interrupts it==. The young woman brings an envelope, and “It held” opens that envelope,
    so nothing can come between those two sentences.

- id: q_para_jumbles_0169
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Sport is supposed to discover who is best, so it is curious that some sports take such pains
      to conceal it.
    - >-
      A good horse ==is made to carry lead==, and a weak golfer is allowed to leave several strokes
      uncounted.
    - >-
      ==Such devices== begin to make sense once we admit that a foregone conclusion is no fun to
      play in and impossible to bet on.
    - >-
      The ==real product, then==, is doubt, and excellence is welcome only up to the point where it
      starts to reduce the supply.
  links:
    - >-
      The weighted horse and the forgiven golfer show sports concealing who is best.
    - >-
      “Such devices” are the lead and the uncounted strokes.
    - >-
      The idea that sport manufactures doubt follows from the worthlessness of a foregone
      conclusion.
  explanation: >-
    A puzzle is stated, illustrated and then solved. The examples sit between the puzzle and “Such
    devices”. The sentence about doubt is the solution in general form, and ==“then” draws it from
    the point about foregone conclusions==, so it closes.

- id: q_para_jumbles_0170
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      Raw rubber was a disappointing material, which turned sticky in summer and cracked in winter.
    - >-
      Charles Goodyear spent years, and all his family’s money, trying to ==cure it of both
      faults==.
    - >-
      ==Success came== only when some that he had mixed with sulphur fell by accident on a hot
      stove.
    - >-
      ==Instead of melting==, the lump charred like leather, and its edges stayed springy in any
      weather.
  links:
    - >-
      “Both faults” are stickiness in summer and cracking in winter.
    - >-
      “Success came” ends Goodyear’s years of trying.
    - >-
      “The lump” is the piece that fell on the stove, where it might have been expected to melt.
  explanation: >-
    The faults of the material come first, then the long search, then the lucky accident. ==“Instead
    of melting” needs a source of heat==, which the stove provides, and “in any weather” shows that
    the two opening faults have been cured.

- id: q_para_jumbles_0171
  difficulty: medium
  skill: argument_structure
  sentences:
    - >-
      For a long time, a merchant with no sheep left would simply have said nothing about sheep.
    - >-
      ==Writing a sign for the absence== seemed as pointless as keeping an empty pen to hold it.
    - >-
      ==The need arose== only when a digit’s value came to depend on its column, for an empty column
      had somehow to be shown.
    - >-
      Indian mathematicians took the further step of treating ==this mere gap-filler== as a number,
      which could be added and multiplied like any other.
  links:
    - >-
      “The absence” is the merchant’s lack of sheep, which nobody thought of recording.
    - >-
      “The need” is the need for a sign for nothing, which had earlier seemed pointless.
    - >-
      “This mere gap-filler” is the mark used to show an empty column.
  explanation: >-
    The paragraph traces zero through three stages without naming it: ==unnecessary, then a marker,
    then a number==. The merchant’s silence and the pointlessness of a sign make up the first stage.
    “The further step” shows that the mathematicians build on the use of columns.

- id: q_para_jumbles_0172
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      Scribes who copied a book by hand introduced a few mistakes each time, and faithfully passed
      on those that they had inherited.
    - >-
      To an editor who wants the author’s own words, ==this might seem pure loss==.
    - >-
      But while any two manuscripts may share a correct reading, they will ==hardly share the same
      absurd blunder== unless they are related.
    - >-
      By ==tracking such family resemblances==, she can work out which copies descend from which,
      and set the descendants aside.
    - >-
      A tradition ==with no errors in it== would, oddly enough, have told her nothing about its own
      history.
  links:
    - >-
      “This” is the steady accumulation of copying mistakes.
    - >-
      “But” begins to show that the mistakes are not pure loss, since shared ones reveal kinship.
    - >-
      “Such family resemblances” are the blunders that related manuscripts have in common.
    - >-
      The uselessness of an error-free tradition is the reverse side of her method of tracking
      errors.
  explanation: >-
    A fact seems to be bad news, and “But” turns it into good news. The principle, that ==shared
    mistakes reveal common descent==, comes before the method built on it. The remark about a
    tradition without errors is a paradox that makes sense only after the method has been explained.

- id: q_para_jumbles_0173
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      A college library introduced a fine of five rupees a day for overdue books, expecting them to
      come back sooner.
    - >-
      ==They came back later==, and the borrowers no longer bothered to apologise.
    - >-
      What had been ==a small betrayal of one’s classmates== was now a service with a published
      price, and a very reasonable one.
    - >-
      The librarian ==hastily scrapped the charge==, only to find that the old feeling of guilt did
      not return.
  links:
    - >-
      “They came back later” overturns the expectation that the books would come back sooner.
    - >-
      The change from a betrayal to a priced service explains why borrowers stopped apologising.
    - >-
      The feeling of guilt that does not return is the old sense of betraying one’s classmates.
  explanation: >-
    A plan backfires, the writer explains why, and an attempt to undo it fails. Scrapping the charge
    could follow the late returns directly, but ==“the old feeling of guilt” needs the sense of
    betrayal== to have been mentioned, so the explanation comes before the librarian’s retreat.

- id: q_para_jumbles_0174
  difficulty: easy
  skill: process_steps
  sentences:
    - >-
      When the monsoon floods have drained from the Little Rann, families move out on to the cracked
      plain and dig wells.
    - >-
      The brine that they ==pump up from these== is led into wide, shallow pans, trodden hard with
      their bare feet.
    - >-
      ==There it lies== for months under the sun, and is raked daily as the crystals grow.
    - >-
      ==The finished salt== must be carted away by June, when the rains return and wipe out every
      trace of the work.
  links:
    - >-
      “These” are the wells that the families have dug.
    - >-
      “There” means in the shallow pans, and “it” is the brine.
    - >-
      “The finished salt” is the product of the months of evaporation and raking.
  explanation: >-
    The paragraph follows one working season, from the end of one monsoon to the start of the next.
    ==Track the brine==: it comes up from the wells, lies in the pans and leaves as salt. The return
    of the rains closes the cycle.

- id: q_para_jumbles_0175
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Nobody would pay much for a perfect copy of a wedding ring that had been lost, though no test
      could tell the two apart.
    - >-
      A strict materialist must ==call this preference a superstition==, since history leaves no
      mark on gold.
    - >-
      Offer him, however, ==an exact duplicate of the drawing that his daughter made== for his
      birthday, and propose to burn the first.
    - >-
      His ==hesitation== suggests that he too values things for where they have been, and merely
      disapproves of it in other people.
  links:
    - >-
      “This preference” is the preference for the lost ring over a perfect copy.
    - >-
      “Him” is the materialist, who is now put to the same test with something that he loves.
    - >-
      “His hesitation” is his response to the proposal to burn the original drawing.
  explanation: >-
    An attitude is described, criticised, and then found in the critic himself. The two examples are
    parallel, but the ring comes first because ==the drawing is a test of the man who scorned the
    ring==. His hesitation is the result of that test, and “he too” links him to everyone else.

- id: q_para_jumbles_0176
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      Naturalists once seriously believed that swallows spent the winter asleep at the bottom of
      ponds.
    - >-
      ==The rival theory==, that such tiny creatures flew to another continent and back, seemed far
      more extravagant.
    - >-
      It ==could not be proved== as long as one bird looked exactly like another.
    - >-
      Then people began ==fitting numbered rings== to their legs, and in 1912 one marked in England
      was caught in a farmhouse in southern Africa.
  links:
    - >-
      “The rival theory” is the alternative to the belief that swallows slept in ponds.
    - >-
      The thing that could not be proved is the theory that swallows fly to another continent.
    - >-
      Numbered rings remove the difficulty that one bird looks like another.
  explanation: >-
    Two theories are set out, and then the obstacle to proving the right one. ==Rings solve the
    problem of telling birds apart==, so they must directly follow that problem. It is the journey,
    and not the sleep in ponds, whose proof depends on recognising an individual.

- id: q_para_jumbles_0177
  difficulty: easy
  skill: question_and_answer
  sentences:
    - >-
      What is the purpose of the black circle in the middle of a tabla’s skin?
    - >-
      ==It is a weight==, built up from many thin layers of paste and iron dust.
    - >-
      A plain drumhead gives out a jumble of clashing tones, but ==this extra load== shifts them
      until they agree.
    - >-
      ==The result== is a clear, ringing note that can be tuned to match the singer’s own.
  links:
    - >-
      “It is a weight” begins the answer by saying what the black circle is.
    - >-
      “This extra load” is the weight of paste and iron dust.
    - >-
      The clear note is the result of bringing the clashing tones into agreement.
  explanation: >-
    The question opens, and the answer comes in three steps: what the circle is, what it does and
    what we hear. ==“This extra load” rewords “a weight”==, and “The result” must follow the change
    in the tones, since layers of paste alone would not explain a clear note.

- id: q_para_jumbles_0178
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      A language loses its irregular verbs in a definite order, beginning with those that are least
      used.
    - >-
      ==The sequence== is no accident, for an odd form survives only if each generation hears it
      often enough to overrule the general pattern.
    - >-
      “Went” and “was” are ==drummed in daily==, but a child may grow up without once meeting the
      past tense of “chide”.
    - >-
      When she ==finally needs it==, she makes it up by the rule, and nobody around her is sure
      enough to object.
    - >-
      Centuries of ==such unopposed guesses== have confined bad behaviour to the very words that a
      foreigner must learn first.
  links:
    - >-
      The need for each generation to hear an odd form explains why the least used are lost first.
    - >-
      The common verbs and the rare “chide” illustrate hearing a form often and not hearing it.
    - >-
      “She” is the child, and what she needs is the past tense that she has never met.
    - >-
      “Such unopposed guesses” are forms made up by the rule, to which nobody objects.
  explanation: >-
    A pattern is stated, its mechanism is given, and an example shows the mechanism at work. The
    child’s story takes two sentences that cannot be parted. Her guess, repeated over centuries,
    gives ==the other side of the opening claim==: if rare verbs turn regular, the irregular ones
    that remain are common.

- id: q_para_jumbles_0179
  difficulty: medium
  skill: problem_and_solution
  sentences:
    - >-
      A village water committee near Bidar found that its new hand pumps were standing broken for
      months at a time.
    - >-
      The men who had been ==trained to repair them== had promptly taken their new skills to the
      city.
    - >-
      ==Training more== merely supplied the city with more mechanics, until someone asked who in the
      village was least likely to leave.
    - >-
      The pumps are now ==looked after by grandmothers==, and are seldom out of order for longer
      than a day.
  links:
    - >-
      The departure of the trained men explains why the pumps stood broken.
    - >-
      “Training more” is the first response to losing the men who had been trained.
    - >-
      Grandmothers are the answer to the question of who is least likely to leave.
  explanation: >-
    A problem is followed by its cause, a remedy that fails and a remedy that works. The last link
    is left for the reader to make: ==the grandmothers are the people least likely to leave==, so
    that sentence answers the question raised just before it.

- id: q_para_jumbles_0180
  difficulty: hard
  skill: contrast_and_concession
  sentences:
    - >-
      Asked the length of a coastline, most of us would expect a more careful survey to come closer
      to the true figure.
    - >-
      ==That is how it goes== with a table or a road, where each improvement makes a smaller
      correction than the last.
    - >-
      On a rocky shore, every shortening of the ruler ==reveals inlets that the longer one had
      stepped across==, and these have inlets of their own.
    - >-
      The total, ==instead of settling down==, goes on climbing for as long as the surveyor’s
      patience lasts.
    - >-
      An atlas that ==prints a number all the same== is telling you mainly when he gave up.
  links:
    - >-
      “That” is the expectation that more careful measuring approaches a true figure.
    - >-
      The rocky shore is contrasted with the table or road on which measurements settle.
    - >-
      The total keeps climbing because every shorter ruler finds new inlets to measure.
    - >-
      “He” is the surveyor, and “all the same” concedes that there is no final total to print.
  explanation: >-
    An expectation is confirmed for ordinary objects and then overturned for the shore. The turn has
    no “but”, so you must ==notice the contrast between a road and a rocky shore==. New inlets cause
    the climbing total, and the atlas’s number records where the surveyor’s patience ran out.
